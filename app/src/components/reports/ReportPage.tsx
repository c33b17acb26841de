import { StackActions, useNavigation } from '@react-navigation/native';
import type { InstanceState } from '@tikir/core/contract/instances';
import type { PdfDocument } from '@tikir/core/documents/a4Document';
import type { Overview, PersonFigures } from '@tikir/core/reports/overview';
import { formatDays } from '@tikir/core/text/formatDays';
import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '../../hooks/loadable';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';
import { ListScreen } from '../frames/ListScreen';
import { EmptyReport } from './EmptyReport';
import { PersonFiguresCard } from './PersonFiguresCard';
import { ReportFilters, type ReportChoice } from './ReportFilters';
import { SharePdfButton } from './SharePdfButton';
import { TotalCards } from './TotalCards';

export interface ReportContent {
  overview: Overview;
  chart: ReactNode;
  /** In place of everyone's figures. Each card has a key. */
  lines: { title: string; cards: ReactElement[]; readMore?: () => void } | null;
  /** Opens the lines behind a total, or behind one person's figure. */
  openFigure?: (state: InstanceState, memberId?: string) => void;
  makePdf: () => PdfDocument | Promise<PdfDocument>;
}

interface Props<Report> {
  choice: Binding<ReportChoice>;
  query: Loadable<Report>;
  contentOf: (report: Report) => ReportContent;
}

/** Either report: filters, totals and a chart, over everyone's figures or the lines. */
export function ReportPage<Report>({ choice, query, contentOf }: Props<Report>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  useRefetchOnReturn(query.refetch);

  const loaded = query.currentData ? contentOf(query.currentData) : null;
  const whyEmpty = loaded?.overview.whyEmpty;
  const content = whyEmpty ? null : loaded;
  const openFigure = content?.openFigure;

  const personCard = (person: PersonFigures): ReactElement => (
    <PersonFiguresCard
      key={person.memberId}
      person={person}
      onOpenFigure={openFigure && ((state) => openFigure(state, person.memberId))}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('Reports', { ...choice.value, memberId: person.memberId }),
        )
      }
    />
  );
  const header = (
    <>
      <ReportFilters {...choice} />
      <Text variant="section">{formatDays(t, choice.value)}</Text>
      {content && (
        <>
          <TotalCards figures={content.overview.totals} onOpen={openFigure} />
          {content.overview.remark && <Text variant="quiet">{content.overview.remark}</Text>}
          {content.chart}
          <Section title={content.lines?.title ?? t('reports.people')} />
        </>
      )}
    </>
  );
  return (
    <ListScreen
      items={content?.lines?.cards ?? content?.overview.people.map(personCard) ?? []}
      onEndReached={content?.lines?.readMore}
      keyOf={({ key }) => String(key)}
      render={(card) => card}
      header={header}
      empty={
        whyEmpty ? <EmptyReport title={whyEmpty} choice={choice} /> : <Waiting query={query} />
      }
      footer={
        content && <SharePdfButton key={JSON.stringify(choice.value)} makePdf={content.makePdf} />
      }
    />
  );
}
