import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../../core/format';
import { formatLength, nameBand, placeRun } from '../../../core/messages/stats';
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
    label: 'Side-out',
    hint: 'Won on receive',
    words: (name: string) => `${name} won on receive`,
  },
  breakPoint: {
    label: 'Break points',
    hint: 'Won on serve',
    words: (name: string) => `${name} won on serve`,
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
    <Card title="Serve and receive" style={styles.table}>
      <Heads hint="Tap a figure to see its rallies." />
      <Line label={SHARES.sideOut.label} hint={SHARES.sideOut.hint}>
        <Shares kind="sideOut" {...part} />
      </Line>
      <Line label={SHARES.breakPoint.label} hint={SHARES.breakPoint.hint}>
        <Shares kind="breakPoint" {...part} />
      </Line>
      <Line label="Lost on receive">
        {counts(
          ({ sideOut }) => sideOut.lost,
          (name) => `${name} lost on receive`,
        )}
      </Line>
      <Line label="Rallies won">
        {counts(
          ({ won }) => won,
          (name) => `${name} won`,
        )}
      </Line>
      <Line label="Longest run" hint="Points in a row">
        {counts(
          ({ longestRun }) => longestRun,
          (name) => `The longest run of ${name}`,
        )}
      </Line>
    </Card>
  );
}

export function SetBySet({ sets }: { readonly sets: readonly Part[] }): ReactElement {
  return (
    <Card title="Set by set" style={styles.table}>
      {(['sideOut', 'breakPoint'] as const).map((kind) => (
        <View key={kind} style={[styles.table, styles.group]}>
          <Heads hint={SHARES[kind].label} />
          {sets.map((part) => (
            <Line key={part.setNumber} label={`Set ${part.setNumber}`}>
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
    <Card title={`Runs of ${SHORTEST_RUN} or more`} style={styles.table}>
      {!runs.length && <Caption>Neither team won {SHORTEST_RUN} points in a row.</Caption>}
      {runs.map((run) => {
        const words = `${ofTeam(names, run.team)} won ${run.count} in a row`;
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
    <Card title="Rally lengths" style={styles.table}>
      <Line hint="From the toss until the ball is dead">
        <Figure
          tally={all}
          words={inSet('Every rally', setNumber)}
          value={formatLength(meanMs)}
          detail="on average"
        />
        <Figure
          tally={longest}
          words={inSet('The longest rally', setNumber)}
          value={formatLength(longestMs)}
          detail="the longest"
        />
      </Line>
      <View style={[styles.table, styles.group]}>
        <Heads hint="Won by" />
        {bands.map((band) => (
          <Line
            key={band.fromS}
            label={nameBand(band)}
            hint={countOf(band.all.count, 'rally', 'rallies')}
          >
            {eachTeam((team) => (
              <Figure
                tally={ofTeam(band.won, team)}
                words={inSet(`${ofTeam(names, team)} won · ${nameBand(band)}`, setNumber)}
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
