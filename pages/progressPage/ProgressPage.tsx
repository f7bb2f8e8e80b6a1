import { type ReactElement, useState } from 'react';

import UnderlineTabs from '../../components/controls/UnderlineTabs';
import LoadingPage from '../../components/page/LoadingPage';
import PageFrame from '../../components/page/PageFrame';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { progressStrings } from '../../utils/strings/progress';
import ChaptersTab from './chapters/ChaptersTab';
import HistoryTab from './HistoryTab';
import ReviseTab from './revise/ReviseTab';

const BODIES = { revise: ReviseTab, chapters: ChaptersTab, history: HistoryTab };
const TABS = (['revise', 'chapters', 'history'] as const).map((key) => ({
  key,
  label: progressStrings.tabs[key],
}));

export default function ProgressPage(): ReactElement {
  const [tab, setTab] = useState(TABS[0].key);
  const syllabus = useSyllabus();
  if (!syllabus) return <LoadingPage title={progressStrings.progress} />;
  const Body = BODIES[tab];
  return (
    <PageFrame title={progressStrings.progress}>
      <UnderlineTabs tabs={TABS} current={tab} onSelect={setTab} />
      <Body syllabus={syllabus} />
    </PageFrame>
  );
}
