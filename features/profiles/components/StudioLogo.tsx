import { Avatar } from '@/components/primitives/Avatar';

import { useStudioLogo } from '../use-studios';

/** Shows the initials until the logo arrives, and offline. */
export function StudioLogo({ studioId, name, size }: { studioId: string; name: string; size?: number }) {
  return <Avatar isLogo name={name} image={useStudioLogo(name ? studioId : null)} size={size} />;
}
