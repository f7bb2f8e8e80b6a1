import { type ReactElement, useMemo, useState } from 'react';

import LoadingPage from '../../components/page/LoadingPage';
import PageFrame from '../../components/page/PageFrame';
import PageScroll from '../../components/page/PageScroll';
import UnderlineTabs from '../../components/controls/UnderlineTabs';
import { groupByDay } from '../../utils/study/days';
import { useProgress } from '../../utils/stores/progressStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { progressStrings } from '../../utils/strings/progress';
import { studyEvents } from '../../utils/study/studyHistory';
import { useToday } from '../../utils/study/useToday';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import MasteryByCategory from './MasteryByCategory';
import ReadingByTerm from './ReadingByTerm';
import StudyLog from './StudyLog';
import WeekChart from './WeekChart';

const TABS = (['reading', 'mistakes', 'history'] as const).map((key) => ({
  key,
  label: progressStrings.tabs[key],
}));

export default function ProgressPage(): ReactElement {
  const [tab, setTab] = useState(TABS[0].key);
  const syllabus = useSyllabus();
  const { reads, mastery, lastPointId } = useWhileShown(useProgress, (state) => state);
  const today = useToday();
  const history = useMemo(
    () => groupByDay(studyEvents(reads.values(), mastery.values()), ({ at }) => at, today),
    [reads, mastery, today],
  );
  if (!syllabus) return <LoadingPage title={progressStrings.progress} />;
  return (
    <PageFrame title={progressStrings.progress}>
      <UnderlineTabs tabs={TABS} current={tab} onSelect={setTab} />
      {tab === 'history' ? (
        <StudyLog history={history} syllabus={syllabus} />
      ) : (
        <PageScroll key={tab}>
          <WeekChart history={history} />
          {tab === 'reading' ? (
            <ReadingByTerm syllabus={syllabus} lastPointId={lastPointId} />
          ) : (
            <MasteryByCategory syllabus={syllabus} />
          )}
        </PageScroll>
      )}
    </PageFrame>
  );
}
