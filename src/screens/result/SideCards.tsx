import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Direction } from '../../core/time';
import { formatDuration } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Waveform } from '../../ui/Waveform';

interface Props {
  /** Of the original side. */
  peaks: readonly number[];
  durationMs: number;
  active: Direction;
  onSelect(direction: Direction): void;
  /** A rendered take has one card. */
  isRendered: boolean;
}

export const SideCards = memo(function SideCards({
  peaks,
  durationMs,
  active,
  onSelect,
  isRendered,
}: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const reversedPeaks = useMemo(() => [...peaks].reverse(), [peaks]);
  const sides: Direction[] = isRendered ? ['original'] : ['original', 'reversed'];
  return (
    <View role="radiogroup" aria-label={t('result.sides')} style={styles.cards}>
      {sides.map((side) => {
        const tint = theme[side];
        const isActive = side === active;
        const colors = isActive
          ? { backgroundColor: tint.soft, borderColor: tint.vivid }
          : { backgroundColor: theme.surface, borderColor: theme.surface };
        return (
          <Touchable
            key={side}
            testID={isRendered ? 'card-rendered' : `card-${side}`}
            role="radio"
            aria-checked={isActive}
            onPress={() => onSelect(side)}
            style={[styles.card, colors]}
          >
            <View style={styles.labels}>
              <Text variant="label" color={tint.text}>
                {isRendered ? t('library.kinds.rendered') : t(`common.${side}`)}
              </Text>
              <Text variant="caption" muted>
                {formatDuration(durationMs)}
              </Text>
            </View>
            <Waveform
              peaks={side === 'original' ? peaks : reversedPeaks}
              color={tint.vivid}
              height={20}
              barWidth={2}
            />
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: space.sm },
  card: {
    flex: 1,
    gap: space.xs,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
});
