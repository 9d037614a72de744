import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { useOverlays } from '@/services/overlay-store';

import { Dialog } from './Dialog';
import { ToastBar } from './ToastBar';

/** A native modal covers everything outside it, so each sheet hosts the toast and the dialog while it is on top. */
export function OverlayHost({ id, children }: PropsWithChildren<{ id: string }>) {
  const { toast, question, hosts } = useOverlays();
  const onTop = hosts.at(-1) === id;

  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  return (
    <View style={{ flex: 1 }}>
      <View style={{ flex: 1 }} collapsable={false} aria-hidden={onTop && question !== null}>
        {children}
      </View>
      {onTop && question && <Dialog {...question} />}
      {onTop && toast && <ToastBar toast={toast} />}
    </View>
  );
}
