import { create } from 'zustand';

export type Toast = { message: string; failed?: boolean; retry?: () => void };
export type Question = {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
};

type Overlays = {
  toast: Toast | null;
  question: (Question & { respond(yes: boolean): void }) | null;
  /** The app and each open sheet, in the order they opened. The last one shows the overlays. */
  hosts: string[];
};

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null, hosts: [] }));

export const showToast = (toast: Toast) => useOverlays.setState({ toast });

export const hideToast = (toast: Toast | null) =>
  useOverlays.setState((state) => (state.toast === toast ? { toast: null } : state));

export const ask = (question: Question) =>
  new Promise<boolean>((resolve) => {
    useOverlays.getState().question?.respond(false);
    const respond = (yes: boolean) => {
      useOverlays.setState({ question: null });
      resolve(yes);
    };
    useOverlays.setState({ question: { ...question, respond } });
  });
