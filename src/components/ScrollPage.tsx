import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {PAGE_STYLE} from '../theme/metrics';

/** A scrolling column of cards. */
export function ScrollPage({children}: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={PAGE_STYLE}>{children}</ScrollView>;
}
