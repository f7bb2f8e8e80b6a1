/** The stock phrases of a Chinese solution, which say what part a piece of maths plays. `$` stands for maths. */

const SUPPOSES = /(?<![相应适恰])当(?![然作成])|若(?!干)|如果|假[设如]|要使|令|(?<![截抽选])取(?!值)/;
const CONCLUDES = /时|则|那么|得|∴|所以|就/;
const WHEN = /(?<![小同这此课平及顺逆])时(?![间针刻速钟])/;
const CASE_LABEL = /^(（\d）)?\s*([①-⑨A-D]|情[况形]|(?!.*验|答|理由|证)[^，$]{1,8}：|[^，$]{1,6}[前后]，)/;
const TRANSFORMS =
  /(化简|整理|移项|去括号|去分母|合并|配方|两边|分解|展开|化为|变形|开平?方|相加|相减|解|令)[^。]{0,8}得\s*$/;
const DENIES =
  /(?<![内交])错|误|不(对|成立|正确|一定|能写|要|算|是.*的解)|未必|矛盾|无解|增根|是否|吗|不唯一|能否|写成/;

/** A check of the answer, 检验, supposes nothing. */
export function isSupposed(before: string, after: string): boolean {
  if (before.includes('验')) return false;
  const clauses = before.split(SUPPOSES);
  if (clauses.length > 1 && !CONCLUDES.test(clauses.at(-1)!)) return true;
  return (
    /^[\s$，、且或和即]*时/.test(after) ||
    /代入[\s$，]*$/.test(before) ||
    (/[把将][^得]*$/.test(before) && /^[\s$，、和]*代入/.test(after))
  );
}

export const startsSupposition = (lead: string): boolean => SUPPOSES.test(lead) || WHEN.test(lead);
export const hasCondition = (sentence: string): boolean =>
  !sentence.includes('验') && (WHEN.test(sentence) || /若(?!干)|如果|假设/.test(sentence));
export const hasCaseLabel = (sentence: string): boolean => CASE_LABEL.test(sentence);
export const closesCases = (sentence: string): boolean => /^(综上|答)/.test(sentence);

/** 设… brings in a new letter. */
export const isDeclared = (before: string): boolean => /(?<![假题])设[^则得]*$/.test(before);
/** It is said to be the line before it in another form. */
export const isTransformed = (before: string): boolean => TRANSFORMS.test(before);
export const isDerived = (before: string): boolean => /得|即|∴|所以|则|故|从而|于是/.test(before);
export const isDirectResult = (lead: string): boolean => /(得|即|∴|所以|则)，?\s*$/.test(lead);
/** A heading before a colon does not count, nor a reason in brackets, nor the verdict on a choice. */
export const isDenied = (before: string, after: string): boolean =>
  DENIES.test(
    `${before.replace(/^.*(?<!易错|错解|误区)：/, '')}$${after}`.replace(
      /（[^（）]*）|[①-⑨A-D]\s*(错误?|不对|不正确)/g,
      '',
    ),
  );

export const ABOUT_GRAPHS = /函数|抛物线|双曲线|图象|解析式/;
/** An equation with a parameter, which need have no solution. */
export const ABOUT_SOLVABILITY = /无解|增根|实数根|是关于/;
export const ABOUT_IMPOSSIBILITY = /无|没有|不存在|不能|矛盾|消失/;
/** A figure that shows one position of many. */
export const ABOUT_MOTION = /动点|运动|移动|最[大小短]|存在/;
