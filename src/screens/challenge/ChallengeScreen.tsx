import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { slicePcm } from '../../audio/pcm';
import { phraseOf, withoutQuietEdges, type Phrase } from '../../challenge/attempt';
import { errorText } from '../../i18n/format';
import { freshSource, type ChallengeSource } from '../../jobs/saveAttempt';
import { useTake } from '../../takes/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { useSound } from '../useSound';
import { PhraseRecorder } from './PhraseRecorder';
import { SoloGame } from './SoloGame';

export function ChallengeScreen({ route, navigation }: ScreenProps<'Challenge'>) {
  const { t } = useTranslation();
  const takeId = useTake(route.params?.takeId)?.id ?? null;
  const range = route.params?.range;
  const { pcm, error, fraction = 0 } = useSound(takeId);
  const [game, setGame] = useState<{ phrase: Phrase; source: ChallengeSource } | 'silent' | null>(
    null,
  );
  useEffect(() => {
    if (!pcm || !takeId) return;
    void withoutQuietEdges(range ? slicePcm(pcm, range) : pcm).then(async (sounding) =>
      setGame(sounding ? { phrase: await phraseOf(sounding), source: { takeId } } : 'silent'),
    );
  }, [pcm, range, takeId]);

  function content() {
    if (game && game !== 'silent') return <SoloGame {...game} />;
    if (takeId && !error && !game)
      return <Progress testID="opening" label={t('result.opening')} fraction={fraction} />;
    return (
      <>
        {(error || game) && <Notice message={error ? errorText(error) : t('errors.NO_AUDIO')} />}
        <PhraseRecorder
          hint={t('challenge.intro')}
          onPhrase={(phrase) => setGame({ phrase, source: freshSource(phrase.pcm) })}
        >
          <Button
            testID="start-party"
            icon={Users}
            label={t('challenge.party.start')}
            onPress={() => navigation.navigate('Party')}
          />
        </PhraseRecorder>
      </>
    );
  }

  return (
    <Screen testID="challenge-screen" title={t('record.challenge')} onBack={navigation.goBack}>
      {content()}
    </Screen>
  );
}
