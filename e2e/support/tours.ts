import { byId, content, mistakesOf, row, tab } from './study';

/** Names are given as "English|中文", so that a tour works in both languages. */
const starting = (names) => new RegExp(`^(${names})`);
const tap = (page, names) => row(page, starting(names)).last().tap();
const choose = (page, names) => tab(page, starting(names)).tap();
const back = (page) => tap(page, 'Back$|返回$');
const titled = (page, names) => page.getByRole('heading', { name: starting(names) }).first();

const [category] = content.mistakeCategories;
const point = content.points.find(({ id }) => id === 'vertex-form');

async function starHere(page) {
  await byId(page, 'star').tap();
  await byId(page, 'favourite-note').waitFor();
}

/** Walks that pass every page and dialog between them. Each calls `inspect(scene, landmark)` on the way. */
export const TOURS = {
  'a lesson': async (page, inspect) => {
    await page.goto('/');
    await inspect('home', row(page, /0 of [1-9]|[1-9]\d* 个中的/));
    await tap(page, 'Chapters|章节知识');
    await inspect('grades', titled(page, 'Grade 9|九年级'));
    await tap(page, 'Grade 9, term 1|九年级上册');
    await inspect('term', row(page, /Quadratic functions/i));
    await row(page, /Quadratic functions/i).tap();
    await inspect('chapter', byId(page, 'point-row').first());
    await row(page, point.englishTitle).first().tap();
    await starHere(page);
    await inspect('point', titled(page, 'Key points|要点'));
    await tap(page, 'Try it on the graph|在图象上试一试');
    await inspect('linked graph', byId(page, 'slider-h'));
  },

  'the canvas': async (page, inspect) => {
    await page.goto('/graphs');
    await inspect('graphs', row(page, /^(Sine|正弦函数)/));
    await tap(page, 'Sine|正弦函数');
    await inspect('sliders', byId(page, 'slider-phi'));
    await tap(page, 'Type a value for A|输入 A');
    await tap(page, 'OK|确定');
    await inspect('keypad', page.getByRole('alert'));
    await tap(page, 'Cancel|取消');
    await choose(page, 'Features|性质');
    await inspect('features', byId(page, 'graph-features'));
    await choose(page, 'Table|列表');
    await inspect('table', byId(page, 'graph-table'));
    await choose(page, 'Compare|比较');
    await inspect('second curves', page.getByText(/^(Add a second|再画)/));
    await tap(page, 'Linear|一次函数');
    await inspect('comparison', byId(page, 'graph-comparison'));
  },

  'a typed problem': async (page, inspect) => {
    await page.goto('/graph?start=points');
    await inspect('forms', row(page, /Cancel|取消/));
    await page.goto('/graph');
    await inspect('editor', page.getByRole('textbox'));
    await page.getByRole('textbox').fill('y=ax²+bx+c;y=x+1(x≥0);A(-1,10);B(1,4);C(2,7);△ABC');
    await page.keyboard.press('Enter');
    await choose(page, 'Sliders|参数');
    await page.getByRole('button', { name: 'y₁', exact: true }).tap();
    await tap(page, 'Solve|代入求解');
    await inspect('working', byId(page, 'slider-a'));
    await choose(page, 'Compare|比较');
    await inspect('a triangle', byId(page, 'graph-comparison'));
  },

  favourites: async (page, inspect) => {
    await page.goto('/favourites');
    await inspect('no favourites', page.getByText(/^(Star items|点亮星标)/));
    await page.goto('/graph/quadratic-general?a=1/3');
    await starHere(page);
    await byId(page, 'favourite-note').tap();
    await page.getByRole('textbox').first().fill('作业第 3 题');
    await page.getByRole('textbox').last().fill('先化成顶点式，再看对称轴');
    await inspect('note', page.getByRole('dialog'));
    await tap(page, 'Cancel|取消');
    await inspect('discard', titled(page, 'Discard|放弃'));
    await tap(page, 'Keep editing|继续编辑');
    await tap(page, 'Save$|保存$');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await back(page);
    await tap(page, 'Formulas|公式定理');
    await choose(page, 'Trig|三角');
    await inspect('formulas', byId(page, 'formula-card').first());
    await byId(page, 'formula-card').first().tap();
    await starHere(page);
    await inspect('formula', byId(page, 'formula-notation').getByRole('img', { name: /=/ }));
    await back(page);
    await back(page);
    await tap(page, 'Favourites|我的收藏');
    await inspect('favourites', byId(page, 'favourite-row').nth(1));
    await tap(page, 'Remove|移除');
    await inspect('undo', page.getByRole('alert'));
    await tap(page, 'Recently removed|最近移除');
    await inspect('recently removed', byId(page, 'removed-row'));
  },

  mistakes: async (page, inspect) => {
    await page.goto('/mistakes');
    await inspect('categories', row(page, category.title));
    await tap(page, category.title);
    await inspect('category', byId(page, 'mistake-row').first());
    await row(page, mistakesOf(category)[0].title).tap();
    await starHere(page);
    await inspect('mistake', titled(page, 'Correct solution|正确解法'));
    for (let pages = 0; pages < 3; pages++) await back(page);
    await tap(page, 'Favourites|我的收藏');
    await choose(page, 'Mistakes|易错题');
    await tap(page, 'Review unmastered|复习未掌握');
    await inspect('review', row(page, /Show solution|查看解答/));
    await tap(page, 'Show solution|查看解答');
    await inspect('solution', titled(page, 'Correct solution|正确解法'));
    await tap(page, 'Mastered|已掌握');
    await inspect('review end', row(page, /Reset mastery|重置掌握/));
    await tap(page, 'Reset mastery|重置掌握');
    await inspect('reset mastery', page.getByRole('dialog'));
    await page.goto(`/review/check-mistake-${mistakesOf(category)[0].id}`);
    await inspect('check', row(page, /Show solution|查看解答/));
    await tap(page, 'Forgot|忘了');
    await inspect('check end', titled(page, 'Check done|巩固完成'));
    await page.goto('/progress');
    await inspect('what to revise', titled(page, 'This week|本周'));
    await tap(page, 'I have reached|我学到');
    await inspect('chapter reached', page.getByRole('radio').first());
    await page.getByRole('radio').nth(2).tap();
    await choose(page, 'Chapters|章节');
    await tap(page, 'Mistakes by category|易错题分类');
    await inspect('mastery', row(page, category.title));
    await choose(page, 'History|记录');
    await inspect('history', byId(page, 'history-row').first());
  },

  'search and settings': async (page, inspect) => {
    await page.goto('/search');
    await inspect('search', byId(page, 'search-input'));
    await byId(page, 'search-input').fill('二次');
    await byId(page, 'search-input').press('Enter');
    await inspect('results', byId(page, 'more-mistake'));
    await tap(page, 'Clear|清空');
    await inspect('recent searches', byId(page, 'recent-query'));
    await back(page);
    await tap(page, 'Settings|设置');
    await inspect('settings', titled(page, 'Content|内容'));
    await tap(page, 'Reset all|重置全部');
    await inspect('reset', page.getByRole('dialog'));
    await page.goto('/nowhere');
    await inspect('not found', row(page, /Go home|回到首页/));
    const second = await page.context().newPage();
    await second.goto('/graphs');
    await inspect('storage trouble', second.getByRole('dialog'));
    await row(second.getByRole('dialog'), /./).last().tap();
    await inspect('banner', second.getByRole('alert'));
  },
};
