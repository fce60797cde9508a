import { StyleSheet } from 'react-native';

import { space } from '../../ui/theme';

export const layout = StyleSheet.create({
  /** Takes the free height, so that the main action below stays in thumb reach. */
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  grow: { flexGrow: 1 },
});
