import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attempt, Phrase } from '../../challenge/attempt';
import { imitatorsOf, speakerOf, type RoundScores } from '../../challenge/party';
import { formatNumber } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { ClipCard } from './ClipCard';
import { Imitation } from './Imitation';
import { layout } from './layout';
import { PhraseRecorder } from './PhraseRecorder';

/** One thing to take in, and the one way on. */
export function PartyStep({
  label,
  onNext,
  children,
}: {
  label: string;
  onNext(): void;
  children: ReactNode;
}) {
  return (
    <>
      <View style={layout.middle}>{children}</View>
      <Button
        testID="party-next"
        size="large"
        variant="solid"
        tint="reversed"
        label={label}
        onPress={onNext}
      />
    </>
  );
}

interface Props {
  names: readonly string[];
  round: number;
  onDone(scores: RoundScores): void;
}

/** The phrase is played forwards only on the last step, after everyone has heard the flipped copies. */
export function PartyRound({ names, round, onDone }: Props) {
  const { t } = useTranslation();
  const [phrase, setPhrase] = useState<Phrase | null>(null);
  const [attempts, setAttempts] = useState<Attempt[]>([]);
  const [isHandedOver, setIsHandedOver] = useState(false);
  const [isWhole, setIsWhole] = useState(false);
  const [playing, setPlaying] = useState(0);
  const [isRevealed, setIsRevealed] = useState(false);
  const imitators = imitatorsOf(round, names.length);
  const holder = phrase ? imitators.at(attempts.length) : speakerOf(round, names.length);

  if (holder !== undefined && !isHandedOver) {
    return (
      <PartyStep label={t('challenge.party.ready')} onNext={() => setIsHandedOver(true)}>
        <Text role="heading" variant="title" centered>
          {t('challenge.party.passTo', { name: names[holder] })}
        </Text>
        <Text muted centered>
          {t(phrase ? 'challenge.party.imitatorHint' : 'challenge.party.speakerHint')}
        </Text>
      </PartyStep>
    );
  }
  if (!phrase) {
    const onPhrase = (recorded: Phrase) => {
      setPhrase(recorded);
      setIsHandedOver(false);
    };
    return <PhraseRecorder hint={t('challenge.party.secretHint')} onPhrase={onPhrase} />;
  }
  if (holder !== undefined) {
    const onAttempt = (attempt: Attempt) => {
      setAttempts([...attempts, attempt]);
      setIsHandedOver(false);
    };
    return (
      <Imitation
        phrase={phrase}
        isWhole={isWhole}
        onWholeChange={setIsWhole}
        onAttempt={onAttempt}
      />
    );
  }

  const scores = new Map(imitators.map((player, index) => [player, attempts[index].score]));
  return (
    <PartyStep
      label={t(isRevealed ? 'challenge.party.scoreboard' : 'challenge.party.reveal')}
      onNext={() => (isRevealed ? onDone(scores) : setIsRevealed(true))}
    >
      {isRevealed ? (
        <ClipCard
          testID="clip-source"
          autoplay
          label={t('challenge.party.secret')}
          pcm={phrase.pcm}
          direction="original"
        />
      ) : (
        <Text variant="heading" centered>
          {t('challenge.party.guessHint')}
        </Text>
      )}
      {attempts.map((attempt, index) => (
        <ClipCard
          key={index}
          testID="clip-flipped"
          label={names[imitators[index]]}
          note={
            isRevealed ? t('challenge.score', { score: formatNumber(attempt.score) }) : undefined
          }
          pcm={attempt.spoken}
          direction="reversed"
          autoplay={!isRevealed && playing === index}
          onEnd={() => setPlaying(index + 1)}
        />
      ))}
    </PartyStep>
  );
}
