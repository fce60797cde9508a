import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Film from 'lucide-react-native/icons/film';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatDuration, formatNumber, formatSize } from '../../i18n/format';
import { useTake } from '../../takes/hooks';
import { isVideo, type Take, type TakeKind } from '../../takes/take';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, useTheme, type TintName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Waveform } from '../../ui/Waveform';
import { SwipeToDelete } from './SwipeToDelete';

const TINT_OF_KIND: Record<TakeKind, TintName> = {
  original: 'original',
  reversed: 'reversed',
  rendered: 'neutral',
  video_original: 'original',
  video_reversed: 'reversed',
};

export interface RowActions {
  open(take: Take): void;
  showMenu(take: Take): void;
  askToDelete(take: Take): void;
}

export const TakeRow = memo(function TakeRow({ id, actions }: { id: string; actions: RowActions }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const take = useTake(id);
  if (!take) return null;
  const tint = theme[TINT_OF_KIND[take.kind]];
  const kind = t(`library.kinds.${take.kind}`);
  const facts = [
    formatDuration(take.durationMs),
    formatSize(take.sizeBytes),
    formatDate(take.createdAt),
  ];
  const note =
    take.score === null
      ? take.importedName
      : t('library.score', { score: formatNumber(take.score) });
  return (
    <SwipeToDelete onSwipe={() => actions.askToDelete(take)}>
      <View style={[styles.row, { backgroundColor: theme.surface }]}>
        <Touchable testID="take-row" onPress={() => actions.open(take)} style={styles.main}>
          <View style={[styles.thumbnail, { backgroundColor: tint.soft }]}>
            {isVideo(take) ? (
              <Icon icon={Film} size={24} color={tint.text} />
            ) : (
              <Waveform
                peaks={take.waveform}
                color={tint.vivid}
                width={40}
                height={30}
                barWidth={2}
              />
            )}
          </View>
          <View style={styles.texts}>
            <Text variant="strong" numberOfLines={2}>
              {take.name}
            </Text>
            <View style={styles.line}>
              <View style={[styles.badge, { backgroundColor: tint.soft }]}>
                <Text variant="tiny" color={tint.text}>
                  {kind}
                </Text>
              </View>
              {note ? (
                <Text variant="caption" muted numberOfLines={1} style={styles.texts}>
                  {note}
                </Text>
              ) : null}
            </View>
            <View style={styles.line}>
              {facts.map((fact) => (
                <Text key={fact} variant="caption" muted>
                  {fact}
                </Text>
              ))}
            </View>
          </View>
        </Touchable>
        <IconButton
          testID="take-menu"
          icon={EllipsisVertical}
          label={t('library.menu', { name: take.name, kind })}
          onPress={() => actions.showMenu(take)}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.md,
    paddingVertical: space.sm + space.xxs,
  },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  texts: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  badge: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.full },
});
