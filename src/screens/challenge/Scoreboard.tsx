import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { standings, type RoundScores } from '../../challenge/party';
import { formatNumber } from '../../i18n/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';

interface Props {
  names: readonly string[];
  rounds: readonly RoundScores[];
  isFinal: boolean;
}

export function Scoreboard({ names, rounds, isFinal }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const table = standings(rounds, names.length);
  const leaders = table.filter(({ place }) => place === 1).map(({ player }) => names[player]);
  return (
    <>
      <View style={styles.emblem}>
        <Icon icon={Trophy} size={48} color={theme.original.vivid} />
      </View>
      <Text role="heading" variant="title" centered>
        {isFinal
          ? t('challenge.party.winner', { name: leaders.join(' & ') })
          : t('challenge.party.scoreboard')}
      </Text>
      <Text variant="caption" muted centered>
        {t('challenge.party.average')}
      </Text>
      {table.map(({ player, place, average }) => (
        <View
          key={player}
          testID="standing"
          accessible
          style={[
            styles.row,
            { backgroundColor: place === 1 ? theme.original.soft : theme.surface },
          ]}
        >
          <Text variant="strong" muted>
            {formatNumber(place)}
          </Text>
          <Text variant="strong" style={styles.name}>
            {names[player]}
          </Text>
          <Text variant="heading">{average === null ? '–' : formatNumber(average)}</Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.lg,
  },
  name: { flex: 1 },
});
