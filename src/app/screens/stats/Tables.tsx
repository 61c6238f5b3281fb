import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { formatLength, nameBand, nameSet, placeRun } from '../../../core/messages/stats';
import { SHORTEST_RUN, type Figures, type TeamFigures } from '../../../core/score/figures';
import { ofTeam, TEAMS, type Team } from '../../../core/score/state';
import { Card } from '../../components/Card';
import { Caption, Text } from '../../components/Text';
import { SPACE } from '../../theme';
import { Figure, Line, Opener, ShareFigure, TeamDot, TeamHead } from './Figure';
import { inSet, useStatsScope } from './scope';

export interface Part {
  readonly figures: Figures;
  /** Null for the whole match. */
  readonly setNumber: number | null;
}

const eachTeam = (cell: (team: Team) => ReactElement): ReactNode =>
  TEAMS.map((team) => <Fragment key={team}>{cell(team)}</Fragment>);

const Heads = ({ hint }: { readonly hint?: string }): ReactElement => (
  <Line hint={hint}>
    {eachTeam((team) => (
      <TeamHead team={team} />
    ))}
  </Line>
);

const SHARES = {
  sideOut: {
    label: () => i18n.t('Side-out'),
    words: (team: string) => i18n.t('{team} won on receive', { team }),
  },
  breakPoint: {
    label: () => i18n.t('Break points'),
    words: (team: string) => i18n.t('{team} won on serve', { team }),
  },
} as const;

function Shares({
  kind,
  figures,
  setNumber,
}: Part & { readonly kind: keyof typeof SHARES }): ReactNode {
  const { names } = useStatsScope();
  return eachTeam((team) => (
    <ShareFigure
      share={ofTeam(figures.teams, team)[kind]}
      words={inSet(SHARES[kind].words(ofTeam(names, team)), setNumber)}
    />
  ));
}

export function TeamsTable(part: Part): ReactElement {
  const { names } = useStatsScope();
  const counts = (
    tallyOf: (figures: TeamFigures) => TeamFigures['won'] | null,
    words: (name: string) => string,
  ): ReactNode =>
    eachTeam((team) => (
      <Figure
        tally={tallyOf(ofTeam(part.figures.teams, team))}
        words={inSet(words(ofTeam(names, team)), part.setNumber)}
      />
    ));
  return (
    <Card title={i18n.t('Serve and receive')} style={styles.table}>
      <Caption>{i18n.t('Tap a figure to see its rallies.')}</Caption>
      <Heads hint="" />
      <Line label={SHARES.sideOut.label()} hint={i18n.t('Won on receive')}>
        <Shares kind="sideOut" {...part} />
      </Line>
      <Line label={SHARES.breakPoint.label()} hint={i18n.t('Won on serve')}>
        <Shares kind="breakPoint" {...part} />
      </Line>
      <Line label={i18n.t('Lost on receive')}>
        {counts(
          ({ sideOut }) => sideOut.lost,
          (team) => i18n.t('{team} lost on receive', { team }),
        )}
      </Line>
      <Line label={i18n.t('Rallies won')}>
        {counts(
          ({ won }) => won,
          (team) =>
            i18n.t({ id: '{team} won (the rallies that it won)', message: '{team} won' }, { team }),
        )}
      </Line>
      <Line label={i18n.t('Longest run')} hint={i18n.t('Points in a row')}>
        {counts(
          ({ longestRun }) => longestRun,
          (team) => i18n.t('The longest run of {team}', { team }),
        )}
      </Line>
    </Card>
  );
}

export function SetBySet({
  sets,
}: {
  readonly sets: readonly (Part & { readonly setNumber: number })[];
}): ReactElement {
  return (
    <Card title={i18n.t('Set by set')} style={styles.table}>
      {(['sideOut', 'breakPoint'] as const).map((kind) => (
        <View key={kind} style={[styles.table, styles.group]}>
          <Heads hint={SHARES[kind].label()} />
          {sets.map((part) => (
            <Line key={part.setNumber} label={nameSet(part.setNumber)}>
              <Shares kind={kind} {...part} />
            </Line>
          ))}
        </View>
      ))}
    </Card>
  );
}

export function Runs({ figures: { runs } }: Part): ReactElement {
  const { names } = useStatsScope();
  return (
    <Card title={i18n.t('Runs of {points} or more', { points: SHORTEST_RUN })} style={styles.table}>
      {!runs.length && (
        <Caption>
          {i18n.t('Neither team won {points} points in a row.', { points: SHORTEST_RUN })}
        </Caption>
      )}
      {runs.map((run) => {
        const words = i18n.t('{team} won {points} in a row', {
          team: ofTeam(names, run.team),
          points: run.count,
        });
        return (
          <Opener
            key={placeRun(run)}
            tally={run}
            words={inSet(words, run.setNumber)}
            reading={placeRun(run)}
            style={styles.run}
          >
            <TeamDot team={run.team} />
            <View style={styles.fill}>
              <Text variant="label">{words}</Text>
              <Caption>{placeRun(run)}</Caption>
            </View>
          </Opener>
        );
      })}
    </Card>
  );
}

export function Lengths({ figures: { lengths }, setNumber }: Part): ReactNode {
  const { names } = useStatsScope();
  if (!lengths) return null;
  const { all, longest, meanMs, longestMs, bands } = lengths;
  return (
    <Card title={i18n.t('Rally lengths')} style={styles.table}>
      <Line hint={i18n.t('From the toss until the ball is dead')}>
        <Figure
          tally={all}
          words={inSet(i18n.t('Every rally'), setNumber)}
          value={formatLength(meanMs)}
          detail={i18n.t('on average')}
        />
        <Figure
          tally={longest}
          words={inSet(i18n.t('The longest rally'), setNumber)}
          value={formatLength(longestMs)}
          detail={i18n.t('the longest')}
        />
      </Line>
      <View style={[styles.table, styles.group]}>
        <Heads hint={i18n.t({ id: 'Won by (heads the teams’ columns)', message: 'Won by' })} />
        {bands.map((band) => (
          <Line
            key={band.fromS}
            label={nameBand(band)}
            hint={i18n.t('{count, plural, one {# rally} other {# rallies}}', {
              count: band.all.count,
            })}
          >
            {eachTeam((team) => (
              <Figure
                tally={ofTeam(band.won, team)}
                words={inSet(
                  `${i18n.t({ id: '{team} won (the rallies that it won)', message: '{team} won' }, { team: ofTeam(names, team) })} · ${nameBand(band)}`,
                  setNumber,
                )}
              />
            ))}
          </Line>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  table: { gap: SPACE.s },
  group: { paddingTop: SPACE.s },
  run: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
});
