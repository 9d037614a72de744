import { Linking, Platform } from 'react-native';

import { LinkRow } from '@/components/patterns/LinkRow';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { placeLabel } from '../place.logic';

/** Android hands `geo:` to whichever maps app she prefers. Apple's link opens Maps, or a page in a browser. */
const MAPS_SEARCH = Platform.select({ android: 'geo:0,0?q=', default: 'https://maps.apple.com/?q=' });

/** A street address, which opens in the phone's maps app. Shows nothing without one. */
export function AddressLink({ address, ...place }: { address: string; city: string; country: string }) {
  const open = useAction(() =>
    Linking.openURL(MAPS_SEARCH + encodeURIComponent(`${address}, ${placeLabel(place)}`)),
  );
  if (!address) return null;
  return <LinkRow icon="map-outline" title={address} detail={text.places.openInMaps} onPress={open.run} />;
}
