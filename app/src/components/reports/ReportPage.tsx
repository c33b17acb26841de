import { StackActions, useNavigation } from '@react-navigation/native';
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
  linesTitle: string;
  /** The chosen person's lines, each with a key. */
  lines: ReactElement[];
  makePdf: () => PdfDocument | Promise<PdfDocument>;
}

interface Props<Report> {
  choice: Binding<ReportChoice>;
  query: Loadable<Report>;
  contentOf: (report: Report) => ReportContent;
}

/** Either report: filters, totals and a chart, over everyone's figures or one person's lines. */
export function ReportPage<Report>({ choice, query, contentOf }: Props<Report>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  useRefetchOnReturn(query.refetch);

  const { memberId } = choice.value;
  const loaded = query.currentData ? contentOf(query.currentData) : null;
  const whyEmpty = loaded?.overview.whyEmpty;
  const content = whyEmpty ? null : loaded;

  const personCard = (person: PersonFigures): ReactElement => (
    <PersonFiguresCard
      key={person.memberId}
      person={person}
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
          <TotalCards figures={content.overview.totals} />
          {content.overview.remark && <Text variant="quiet">{content.overview.remark}</Text>}
          {content.chart}
          <Section title={memberId ? content.linesTitle : t('reports.people')} />
        </>
      )}
    </>
  );
  return (
    <ListScreen
      items={(memberId ? content?.lines : content?.overview.people.map(personCard)) ?? []}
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
