import { StackActions, useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { startAudioPartner } from '../../jobs/derive';
import { useJobValue } from '../../jobs/hooks';
import { isRunning } from '../../jobs/reducer';
import { startVideoPartner } from '../../jobs/video/deriveVideo';
import { useTake } from '../../takes/hooks';
import { directionOf, isVideo, lacksPartner, type Take } from '../../takes/take';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { resultRouteOf } from '../routes';

/** Where a take came from, its score, and the offer to make a deleted partner again. */
export function TakeLinks({ take }: { take: Take }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useTake(take.challengeOfId ?? take.madeFromId);
  const isBusy = useJobValue((job) => job.inputUri === take.fileUri && isRunning(job), Boolean);
  const isOriginal = directionOf(take) === 'original';
  return (
    <>
      {lacksPartner(take) && (
        <View style={styles.row}>
          <Text variant="caption" muted style={styles.text}>
            {t(isOriginal ? 'actions.lacksReversed' : 'actions.lacksOriginal')}
          </Text>
          <Button
            testID="make-partner"
            size="small"
            label={t('actions.makeAgain')}
            disabled={isBusy}
            onPress={() => (isVideo(take) ? startVideoPartner : startAudioPartner)(take)}
          />
        </View>
      )}
      {(source || take.score !== null) && (
        <View style={styles.row}>
          {take.score !== null && (
            <Text variant="label" style={styles.text}>
              {t('library.score', { score: formatNumber(take.score) })}
            </Text>
          )}
          {source && (
            <Button
              testID="open-source"
              size="small"
              icon={Link}
              label={t('actions.openSource')}
              onPress={() =>
                navigation.dispatch(
                  StackActions.replace(resultRouteOf(source), { takeId: source.id }),
                )
              }
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexBasis: 120 },
});
