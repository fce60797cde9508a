import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../ui/theme';

/** The dark ground that a picture is fitted into, as large as the screen allows. */
export function ClipStage({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('video.picture')} style={styles.stage}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: '#000000',
  },
});
