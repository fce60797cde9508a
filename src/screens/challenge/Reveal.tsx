import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attempt, Phrase } from '../../challenge/attempt';
import { formatNumber } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ClipCard } from './ClipCard';
import { layout } from './layout';

const GOOD_SCORE = 70;

function verdictOf(score: number) {
  if (score >= 90) return 'perfect';
  return score >= GOOD_SCORE ? 'good' : score >= 40 ? 'near' : 'far';
}

/** Step 3: the score, then the phrase and the flipped copy, which play one after the other. */
export function Reveal({ phrase, attempt }: { phrase: Phrase; attempt: Attempt }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [hasSourceEnded, setHasSourceEnded] = useState(false);
  const score = formatNumber(attempt.score);
  const verdict = t(`challenge.verdicts.${verdictOf(attempt.score)}`);
  const spoken = `${t('challenge.score', { score })}. ${verdict}`;
  useAnnouncement(spoken);
  return (
    <View style={layout.middle}>
      <View accessible role="img" aria-label={spoken}>
        <Text
          testID="score"
          variant="display"
          centered
          color={attempt.score >= GOOD_SCORE ? theme.original.text : theme.text}
          style={styles.score}
        >
          {score}
        </Text>
        <Text variant="caption" muted centered>{`/ ${formatNumber(100)}`}</Text>
        <Text variant="heading" centered>
          {verdict}
        </Text>
      </View>
      <ClipCard
        testID="clip-source"
        autoplay
        label={t('common.original')}
        pcm={phrase.pcm}
        direction="original"
        onEnd={() => setHasSourceEnded(true)}
      />
      <ClipCard
        testID="clip-flipped"
        autoplay={hasSourceEnded}
        label={t('challenge.flipped')}
        pcm={attempt.spoken}
        direction="reversed"
      />
      {attempt.marks.length > 1 && (
        <View style={layout.row}>
          {attempt.marks.map((mark, index) => {
            const tint = mark >= GOOD_SCORE ? theme.original : theme.neutral;
            return (
              <View
                key={index}
                testID="piece-mark"
                style={[styles.mark, { backgroundColor: tint.soft }]}
              >
                <Text variant="tiny" color={tint.text}>
                  {t('challenge.pieceMark', {
                    number: formatNumber(index + 1),
                    score: formatNumber(mark),
                  })}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  score: { fontWeight: '700' },
  mark: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.full },
});
