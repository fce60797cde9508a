import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoundScores } from '../../challenge/party';
import { formatNumber } from '../../i18n/format';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { PartyRound, PartyStep } from './PartyRound';
import { PartySetup, type Party } from './PartySetup';
import { Scoreboard } from './Scoreboard';

export function PartyScreen({ navigation }: ScreenProps<'Party'>) {
  const { t } = useTranslation();
  const [party, setParty] = useState<Party | null>(null);
  const [round, setRound] = useState(0);
  const [played, setPlayed] = useState<RoundScores[]>([]);
  const isOver = played.length === party?.roundCount;
  useLeaveGuard(party !== null && !isOver, {
    title: t('challenge.party.leaveTitle'),
    dismissLabel: t('challenge.stay'),
  });

  function content() {
    if (!party) return <PartySetup onStart={setParty} />;
    if (played.length === round) {
      return (
        <PartyRound
          key={round}
          names={party.names}
          round={round}
          onDone={(scores) => setPlayed([...played, scores])}
        />
      );
    }
    const goOn = () => {
      if (isOver) setPlayed([]);
      setRound(isOver ? 0 : round + 1);
    };
    return (
      <PartyStep
        label={t(isOver ? 'challenge.party.playAgain' : 'challenge.party.nextRound')}
        onNext={goOn}
      >
        <Scoreboard names={party.names} rounds={played} isFinal={isOver} />
      </PartyStep>
    );
  }

  const title = party
    ? t('challenge.party.round', {
        number: formatNumber(round + 1),
        total: formatNumber(party.roundCount),
      })
    : t('challenge.party.title');
  return (
    <Screen testID="party-screen" title={title} onBack={navigation.goBack}>
      {content()}
    </Screen>
  );
}
