import type { ReactElement } from 'react';

import GraphLinkCard from '../../components/graphs/GraphLinkCard';
import FormulaCard from '../../components/lesson/FormulaCard';
import ItemHeading from '../../components/lesson/ItemHeading';
import PointStatement from '../../components/lesson/PointStatement';
import AfterFirstFrame from '../../components/page/AfterFirstFrame';
import PageScroll from '../../components/page/PageScroll';
import SectionHeading from '../../components/page/SectionHeading';
import FavouriteNote from '../../components/study/FavouriteNote';
import type { PointEntry } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { useContentItem } from '../../utils/stores/contentStore';
import { readingStrings } from '../../utils/strings/reading';
import PointMistakes from './PointMistakes';
import WorkedExample from './WorkedExample';

interface Props {
  entry: PointEntry;
  syllabus: Syllabus;
}

export default function PointBody({ entry, syllabus }: Props): ReactElement {
  const loaded = useContentItem('point', entry.id);
  const heading = <ItemHeading title={entry.title} subtitle={entry.englishTitle} tag={entry.tag} />;
  if (!loaded) return <PageScroll>{heading}</PageScroll>;
  const { item: point, formulas, typesetting } = loaded;
  return (
    <PageScroll>
      {heading}
      <FavouriteNote itemType="point" itemId={point.id} />
      <PointStatement point={point} typesetting={typesetting} />
      <AfterFirstFrame>
        {formulas.length > 0 && <SectionHeading title={readingStrings.formulas} />}
        {formulas.map((formula) => (
          <FormulaCard key={formula.id} formula={formula} typesetting={typesetting} />
        ))}
        <WorkedExample
          title={readingStrings.example}
          example={point.example}
          figure={point.exampleFigure}
          typesetting={typesetting}
        />
        {point.graph && <GraphLinkCard title={readingStrings.tryOnGraph} link={point.graph} />}
        {point.examExample && (
          <WorkedExample
            title={readingStrings.examExample}
            example={point.examExample}
            figure={point.examFigure}
            typesetting={typesetting}
          />
        )}
        {point.examGraph && <GraphLinkCard title={readingStrings.problemOnGraph} link={point.examGraph} />}
        <PointMistakes point={entry} syllabus={syllabus} />
      </AfterFirstFrame>
    </PageScroll>
  );
}
