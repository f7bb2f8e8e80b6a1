import type { ReactElement } from 'react';

import AfterFirstFrame from '../../components/page/AfterFirstFrame';
import FavouriteNote from '../../components/study/FavouriteNote';
import FormulaCard from '../../components/lesson/FormulaCard';
import GraphThumbnail from '../../components/graphs/GraphThumbnail';
import ItemHeading from '../../components/lesson/ItemHeading';
import LinkCard from '../../components/cards/LinkCard';
import PageScroll from '../../components/page/PageScroll';
import PointStatement from '../../components/lesson/PointStatement';
import SectionHeading from '../../components/page/SectionHeading';
import type { PointEntry } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { linkTo } from '../../utils/graphs/curveSpec';
import { useStack } from '../../utils/screen/navigation';
import { useContentItem } from '../../utils/stores/contentStore';
import { readingStrings } from '../../utils/strings/reading';
import PointMistakes from './PointMistakes';
import WorkedExample from './WorkedExample';

interface Props {
  entry: PointEntry;
  syllabus: Syllabus;
}

export default function PointBody({ entry, syllabus }: Props): ReactElement {
  const stack = useStack();
  const loaded = useContentItem('point', entry.id);
  const heading = <ItemHeading title={entry.title} subtitle={entry.englishTitle} tag={entry.tag} />;
  if (!loaded) return <PageScroll>{heading}</PageScroll>;
  const { item: point, formulas, typesetting } = loaded;
  const { graph } = point;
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
        {graph && (
          <LinkCard
            title={readingStrings.tryOnGraph}
            leading={<GraphThumbnail curve={graph} size={54} />}
            onPress={() => stack.navigate('Graph', linkTo(graph))}
          />
        )}
        {point.examExample && (
          <WorkedExample
            title={readingStrings.examExample}
            example={point.examExample}
            figure={point.examFigure}
            typesetting={typesetting}
          />
        )}
        <PointMistakes point={entry} syllabus={syllabus} />
      </AfterFirstFrame>
    </PageScroll>
  );
}
