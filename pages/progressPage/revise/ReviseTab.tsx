import type { ReactElement } from 'react';

import PageScroll from '../../../components/page/PageScroll';
import type { Syllabus } from '../../../utils/content/syllabus';
import { useWhileShown } from '../../../utils/screen/useWhileShown';
import { useStudyRows } from '../../../utils/stores/checksStore';
import { useDueChecks, useReachedChapter } from '../../../utils/stores/studyHooks';
import DueCard from './DueCard';
import HowToBegin from './HowToBegin';
import ReachedRow from './ReachedRow';
import WeakSpots from './WeakSpots';
import WeekChart from './WeekChart';

interface Props {
  syllabus: Syllabus;
}

export default function ReviseTab({ syllabus }: Props): ReactElement {
  const rows = useWhileShown(useStudyRows, (state) => state);
  const reached = useReachedChapter();
  const due = useDueChecks();
  const hasBegun = [rows.reads, rows.mastery, rows.misses, rows.recalls].some(({ size }) => size > 0);
  return (
    <PageScroll>
      {hasBegun || due.length > 0 ? <DueCard due={due} /> : <HowToBegin />}
      <ReachedRow reached={reached} />
      <WeakSpots syllabus={syllabus} rows={rows} reached={reached} />
      <WeekChart />
    </PageScroll>
  );
}
