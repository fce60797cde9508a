import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Direction } from '../../core/time';
import { Button, IconButton } from '../../ui/Button';
import { space } from '../../ui/theme';
import { useSpaceBar } from '../../ui/useSpaceBar';

const NARROW_WIDTH = 360;

interface Props {
  isPlaying: boolean;
  direction: Direction;
  onPlayPause(): void;
  /** Left out where there is no other side. */
  onToggle?(): void;
  /** Goes on the other side of Play. */
  children?: ReactNode;
}

export function Transport({ isPlaying, direction, onPlayPause, onToggle, children }: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  useSpaceBar(onPlayPause);
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {onToggle && (
          <Button
            testID="direction-toggle"
            role="switch"
            aria-checked={direction === 'reversed'}
            aria-label={t('actions.direction')}
            size="small"
            icon={isNarrow ? undefined : ArrowLeftRight}
            tint={direction}
            label={t(`common.${direction}`)}
            onPress={onToggle}
          />
        )}
      </View>
      <IconButton
        testID="play-pause"
        variant="solid"
        tint={direction}
        diameter={60}
        filled
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'common.pause' : 'common.play')}
        onPress={onPlayPause}
      />
      <View style={styles.side}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  side: { flex: 1 },
});
