import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { ofTeam, pointsSchema, TEAMS, withTeam, type Pair } from '../../../core/score/state';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Row } from '../../components/Row';
import { Caption } from '../../components/Text';
import { Columns, parseNumber } from './Fields';
import { useScore, useScoreSession, useScoreState } from './session';
import { useNames } from './set-up';
import { SetUpDialog } from './SetUpDialog';

export function Dialogs(): ReactElement | null {
  const session = useScoreSession();
  const dialog = useScoreState((state) => state.dialog);
  const close = (): void => session.show(null);
  if (dialog === 'setUp') return <SetUpDialog onClose={close} />;
  if (dialog === 'add') return <AddDialog onClose={close} />;
  return dialog === null ? null : <ResultDialog setNumber={dialog} onClose={close} />;
}

function AddDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const session = useScoreSession();
  const names = useNames();
  return (
    <Dialog
      title={i18n.t('Add at {time}', { time: formatTime(session.player.timeMs) })}
      onClose={onClose}
    >
      <View>
        {TEAMS.map((team) => (
          <Row
            key={team}
            icon={Plus}
            label={i18n.t('Point for {team}', { team: ofTeam(names, team) })}
            onPress={() => session.addPoint(team)}
          />
        ))}
        <Row
          icon={ArrowLeftRight}
          label={i18n.t('Side switch')}
          hint={i18n.t('The teams change sides before the next rally.')}
          onPress={() => session.addMark('sideSwitch')}
        />
        <Row
          icon={ListRestart}
          label={i18n.t('New set')}
          hint={i18n.t('The next rally is played at 0–0.')}
          onPress={() => session.addMark('newSet')}
        />
      </View>
    </Dialog>
  );
}

function ResultDialog(props: { setNumber: number; onClose: () => void }): ReactElement {
  const { setNumber, onClose } = props;
  const session = useScoreSession();
  const names = useNames();
  const result = useScore().sets.find(({ number }) => number === setNumber)?.result;
  const [typed, setTyped] = useState<Pair<string>>([
    String(result?.[0] ?? ''),
    String(result?.[1] ?? ''),
  ]);
  const [tried, setTried] = useState(false);
  const parsed = [
    parseNumber(typed[0], pointsSchema),
    parseNumber(typed[1], pointsSchema),
  ] as const;
  const fit = (): void => {
    const [{ value: a }, { value: b }] = parsed;
    if (a === undefined || b === undefined) setTried(true);
    else session.fit(setNumber, [a, b]);
  };
  return (
    <Dialog title={i18n.t('Set {setNumber} ended', { setNumber })} onClose={onClose}>
      <Columns>
        {TEAMS.map((team) => (
          <Field
            key={team}
            label={ofTeam(names, team)}
            value={ofTeam(typed, team)}
            error={tried ? ofTeam(parsed, team).error : null}
            inputMode="numeric"
            maxLength={2}
            autoFocus={team === 'A'}
            selectTextOnFocus
            onChangeText={(text) => setTyped(withTeam(typed, team, text))}
            onSubmitEditing={fit}
          />
        ))}
      </Columns>
      <Caption>
        {i18n.t(
          'The likeliest points that give this result are chosen. Those that you have set stay as they are.',
        )}
      </Caption>
      <Button kind="primary" label={i18n.t('Fit the points')} onPress={fit} />
      {result && (
        <Button
          kind="quiet"
          label={i18n.t('Forget the result')}
          onPress={() => session.fit(setNumber, null)}
        />
      )}
    </Dialog>
  );
}
