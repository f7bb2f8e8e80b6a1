id: numbers-and-expressions
order: 1
title: 数与式
english: Numbers and expressions
items:
  - id: number-line-distance-one-side-only
    title: 数轴上已知距离找点
    aliases: [数轴漏解, 数轴两点距离]
    problem: 数轴上，与表示 $-2$ 的点相距 $5$ 个单位长度的点表示什么数？
    wrongWork: 从 $-2$ 起数 $5$ 个单位长度，$-2+5=3$。
    wrongAnswer: $3$
    errorAnalysis: 习惯了顺着正方向数，只找到右边的点。题目只给了距离，没有给方向，左右两侧都要考虑。
    correctSolution: |-
      所求的点在右侧时，表示的数是 $-2+5=3$。
      所求的点在左侧时，表示的数是 $-2-5=-7$。
      所以这个点表示 $3$ 或 $-7$。
    answer: $3$ 或 $-7$
    points: [number-line, subtracting-rational-numbers]
    check: { value: 'range(-20, 20).filter(v => dist([v, 0], [shown(1), 0]) === shown(2))' }
  - id: absolute-value-boundary-case
    title: 由绝对值反推字母的范围
    aliases: [绝对值等于相反数, 去绝对值]
    problem: 已知 $|a|=-a$，求 $a$ 的取值范围。
    wrongWork: 负数的绝对值是它的相反数，所以 $a<0$。
    wrongAnswer: $a<0$
    errorAnalysis: 把“负数的绝对值是它的相反数”直接倒过来说，漏掉了 $0$。$0$ 的绝对值既是它本身，也是它的相反数。
    correctSolution: |-
      $a>0$ 时，$|a|$ 是正数，$-a$ 是负数，等式不成立。
      $a=0$ 时，两边都是 $0$，等式成立。
      $a<0$ 时，$|a|=-a$ 成立。所以 $a\le0$。
    answer: $a\le0$
    points: [absolute-value, opposite-numbers]
    check: { solves: shown(1), for: a }
  - id: comparing-negative-fractions
    title: 两个负分数比较大小
    aliases: [负数比大小]
    problem: $-\frac{3}{4}$ 与 $-\frac{4}{5}$ 中，较大的数是哪一个？
    wrongWork: 通分得 $-\frac{15}{20}$ 和 $-\frac{16}{20}$，因为 $16>15$，所以 $-\frac{4}{5}$ 较大。
    wrongAnswer: $-\frac{4}{5}$
    errorAnalysis: 比较的其实是两个绝对值，却把结果当成了原数的大小。负数的绝对值越大，在数轴上越靠左，数反而越小。
    correctSolution: |-
      两个数的绝对值分别是 $\frac{15}{20}$ 和 $\frac{16}{20}$。
      $\frac{15}{20}<\frac{16}{20}$，两个负数中绝对值小的较大。
      所以 $-\frac{3}{4}>-\frac{4}{5}$。
    answer: $-\frac{3}{4}$
    points: [comparing-rational-numbers]
    check: { value: 'max(shown(1), shown(2))' }
  - id: non-negative-integers-without-zero
    title: 找出非负整数
    aliases: [有理数的分类, 非负整数漏0]
    problem: 在 $-3$，$0$，$2.5$，$+7$，$-(-4)$ 中，哪些是非负整数？
    wrongWork: 去掉带负号的 $-3$，$-(-4)$，再去掉小数 $2.5$ 和不是正数的 $0$，只剩 $+7$。
    wrongAnswer: $7$
    errorAnalysis: “非负”是不是负数，包括 $0$。另外，判断正负要先化简，$-(-4)$ 虽然带着负号，却是正数。
    correctSolution: |-
      先化简：$-(-4)=4$。
      非负整数是 $0$ 和正整数。
      所以有 $0$，$+7$，$-(-4)$ 三个。
    answer: $0$，$+7$，$-(-4)$
    points: [rational-number-concept, simplifying-multiple-signs]
    check: { value: 'range(1, 5).map(i => shown(i)).filter(v => v >= 0 && v === round(v))' }
  - id: minus-outside-absolute-value
    title: 绝对值符号外面的负号
    aliases: [多重符号化简, 绝对值与括号混淆]
    problem: 化简 $-|-8|$。
    wrongWork: 有两个负号，结果为正，得 $8$。
    wrongAnswer: $8$
    errorAnalysis: 把绝对值符号当成了括号。“数负号的个数”只适用于括号；绝对值里面的负号在求绝对值时已经去掉，不能再与外面的抵消。
    correctSolution: |-
      先求绝对值：$|-8|=8$。
      再取相反数：$-|-8|=-8$。
    answer: $-8$
    points: [absolute-value, simplifying-multiple-signs]
    check: { value: shown(1) }
  - id: closest-to-standard-is-not-smallest
    title: 哪一个最接近标准
    aliases: [绝对值的应用, 误差最小]
    problem: 检测四个排球，超过标准质量的克数记为正，不足的记为负，结果是 $+0.8$，$-1.2$，$-0.5$，$+0.6$。最接近标准质量的球，记录是多少？
    wrongWork: 误差越小越好，四个数中 $-1.2$ 最小。
    wrongAnswer: $-1.2$
    errorAnalysis: 符号只表示偏重还是偏轻，离标准多远要看绝对值。记作 $-1.2$ 的球恰恰是差得最多的。
    correctSolution: |-
      四个数的绝对值依次是 $0.8$，$1.2$，$0.5$，$0.6$。
      $|-0.5|=0.5$ 最小，这个球最接近标准。
    answer: $-0.5$
    points: [absolute-value, quantities-with-opposite-meanings]
    check: { value: 'range(1, 4).map(i => shown(i)).sort((p, q) => abs(p) - abs(q))[0]' }
  - id: splitting-a-negative-mixed-number
    title: 负带分数的拆分
    aliases: [带分数加减, 拆项]
    problem: 计算 $-3\frac{1}{4}+1\frac{1}{2}$。
    wrongWork: |-
      原式 $=-3+\frac{1}{4}+1+\frac{1}{2}$
      $=-2+\frac{3}{4}=-\frac{5}{4}$。
    wrongAnswer: $-\frac{5}{4}$
    errorAnalysis: 只把负号给了整数部分。带分数前的负号管的是整个数，拆开后整数部分和分数部分都是负的。
    correctSolution: |-
      $-3\frac{1}{4}=-3-\frac{1}{4}$。
      原式 $=(-3+1)+\left(-\frac{1}{4}+\frac{1}{2}\right)$
      $=-2+\frac{1}{4}=-\frac{7}{4}$。
    answer: $-\frac{7}{4}$
    points: [mixed-addition-and-subtraction]
    check: { value: shown(1) }
  - id: cancelling-before-dividing
    title: 乘除混合运算的顺序
    aliases: [同级运算, 运算顺序]
    problem: 计算 $-18\div3\times\frac{1}{3}$。
    wrongWork: 因为 $3\times\frac{1}{3}=1$，所以原式 $=-18\div1=-18$。
    wrongAnswer: $-18$
    errorAnalysis: 看到互为倒数的两个数就先相乘，相当于擅自添了括号。乘除是同级运算，要从左到右算，全部化成乘法后才能任意结合。
    correctSolution: |-
      把除法化成乘法，原式 $=-18\times\frac{1}{3}\times\frac{1}{3}$
      $=-6\times\frac{1}{3}=-2$。
    answer: $-2$
    points: [dividing-rational-numbers, order-of-operations]
    check: { value: shown(1) }
  - id: distributing-over-a-divisor
    title: 除数是一个算式时的简算
    aliases: [除法分配律]
    problem: 计算 $12\div\left(\frac{1}{3}-\frac{1}{4}\right)$。
    wrongWork: |-
      原式 $=12\div\frac{1}{3}-12\div\frac{1}{4}$
      $=36-48=-12$。
    wrongAnswer: $-12$
    errorAnalysis: 把乘法的分配律搬到了除数上。差的倒数不等于倒数的差，除数是和或差时，必须先把它算出来。
    correctSolution: |-
      先算括号内，$\frac{1}{3}-\frac{1}{4}=\frac{1}{12}$。
      原式 $=12\div\frac{1}{12}=12\times12=144$。
    answer: $144$
    points: [dividing-rational-numbers, laws-of-multiplication]
    check: { value: shown(1) }
  - id: minus-sign-outside-a-power
    title: 乘方中负号的归属
    aliases: [负数的平方, 底数认错]
    problem: 计算 $-4^2+(-3)^2$。
    wrongWork: 负数的平方是正数，原式 $=16+9=25$。
    wrongAnswer: $25$
    errorAnalysis: 把 $-4^2$ 看成了 $(-4)^2$。没有括号时，底数只是 $4$，要先平方，再取相反数。
    correctSolution: |-
      $-4^2=-(4\times4)=-16$。
      $(-3)^2=(-3)\times(-3)=9$。
      原式 $=-16+9=-7$。
    answer: $-7$
    points: [powers-of-rational-numbers]
    check: { value: shown(1) }
  - id: scientific-notation-with-a-unit
    title: 带“万”的数用科学记数法表示
    aliases: [万和亿]
    problem: 某景区全年接待游客 $425$ 万人次，用科学记数法表示是多少人次？
    wrongWork: 把小数点向左移两位，得 $4.25\times10^2$。
    wrongAnswer: $4.25\times10^2$
    errorAnalysis: 只处理了数字，丢掉了计数单位“万”。“万”本身就是 $10^4$，也要计入指数。
    correctSolution: |-
      $425$ 万就是 $4250000$。
      它有 $7$ 位整数，所以 $10$ 的指数是 $6$。
      $4250000=4.25\times10^6$。
    answer: $4.25\times10^6$
    points: [scientific-notation]
    check: { value: shown(1) * 10000 }
  - id: rounding-in-stages
    title: 四舍五入该看哪一位
    aliases: [近似数, 连续进位]
    problem: 用四舍五入法把 $2.748$ 精确到 $0.1$。
    wrongWork: 先得 $2.748\approx2.75$，再得 $2.75\approx2.8$。
    wrongAnswer: $2.8$
    errorAnalysis: 从末位起一位一位地进位，把误差累积了起来。取近似数只做一次取舍，只看保留数位的下一位。
    correctSolution: |-
      精确到 $0.1$，只看百分位上的数字。
      百分位上是 $4$，小于 $5$，连同后面的数字一起舍去。
      所以 $2.748\approx2.7$。
    answer: $2.7$
    points: [approximate-numbers]
    check: { value: round(shown(1) / shown(2)) * shown(2) }
  - id: absolute-values-missing-a-case
    title: 由两个绝对值求两数的和
    aliases: [分类讨论, 绝对值漏解]
    problem: 已知 $|a|=3$，$|b|=7$，且 $a>b$，求 $a+b$。
    wrongWork: 因为 $a>b$，所以 $a$ 取正、$b$ 取负，$a+b=3-7=-4$。
    wrongAnswer: $-4$
    errorAnalysis: 较大的数不一定是正数，$-3$ 也大于 $-7$。应先列出四种搭配，再用条件逐一筛选。
    correctSolution: |-
      $a=\pm3$，$b=\pm7$。要使 $a>b$，$b$ 只能是 $-7$。
      当 $a=3$，$b=-7$ 时，$a+b=-4$。
      当 $a=-3$，$b=-7$ 时，$a+b=-10$。
    answer: $-4$ 或 $-10$
    points: [absolute-value-case-analysis]
    check: { value: 'pairs(range(-9, 9), range(-9, 9)).filter(([a, b]) => [1, 2, 3].every(i => shown(i, { a, b }))).map(([a, b]) => shown(4, { a, b }))' }
  - id: reversing-a-percentage-rise
    title: 已知涨价后的价格列式求原价
    aliases: [列代数式, 单位1]
    problem: 一种文具涨价 $25\%$ 后，每件售价是 $a$ 元。用代数式表示原价。
    wrongWork: 涨了 $25\%$，再减回去，原价是 $(1-25\%)a=0.75a$（元）。
    wrongAnswer: $0.75a$ 元
    errorAnalysis: 涨的是原价的 $25\%$，不是现价的 $25\%$。两个百分数的基准不同，不能用“减回去”的办法还原。
    correctSolution: |-
      现价是原价的 $1+0.25=1.25$ 倍。
      原价是 $a\div1.25=0.8a$（元）。
    answer: $0.8a$ 元
    points: [writing-algebraic-expressions]
    check: { let: { before: 'real(1, 50)', a: before + before * shown(1) }, value: before }
  - id: substituting-a-negative-without-brackets
    title: 把负数代入代数式
    aliases: [代入求值, 代入不加括号]
    problem: 当 $x=-3$ 时，求 $x^2-2x$ 的值。
    wrongWork: 原式 $=-3^2-2\times(-3)=-9+6=-3$。
    wrongAnswer: $-3$
    errorAnalysis: $x^2$ 是整个 $x$ 的平方。代入时没有给 $-3$ 加括号，负号就被留在了平方的外面。
    correctSolution: |-
      把 $x$ 换成带括号的 $(-3)$。
      原式 $=(-3)^2-2\times(-3)$
      $=9+6=15$。
    answer: $15$
    points: [value-of-an-expression]
    check: { let: { x: 'int(-5, 5)' }, where: shown(1), value: shown(2) }
  - id: whole-substitution-sign
    title: 整体代入时提出负因数
    aliases: [整体思想, 整体代入符号]
    problem: 已知 $x-2y=3$，求 $5-2x+4y$ 的值。
    wrongWork: $2x$ 与 $4y$ 是 $x$ 与 $2y$ 的 $2$ 倍，所以原式 $=5+2\times3=11$。
    wrongAnswer: $11$
    errorAnalysis: 只比较了倍数，没有比较符号。$-2x+4y$ 是 $x-2y$ 的 $-2$ 倍。凑出整体后用分配律乘回去，就能发现。
    correctSolution: |-
      $5-2x+4y=5-2(x-2y)$
      $=5-2\times3=-1$。
    answer: $-1$
    points: [substituting-a-whole-expression]
    check: { let: { y: 'real(-5, 5)', x: 2*y + 3 }, where: shown(1), value: shown(2) }
  - id: pattern-index-off-by-one
    title: 第 n 个数增加了几次
    aliases: [找规律, 序号错位]
    problem: 一列数的前三个是 $5$，$8$，$11$，以后每个都比前一个大 $3$。用含 $n$ 的式子表示第 $n$ 个数。
    wrongWork: 从 $5$ 开始，每次加 $3$，第 $n$ 个是 $5+3n$。
    wrongAnswer: $5+3n$
    errorAnalysis: 第一个数还没有加过，到第 $n$ 个只加了 $(n-1)$ 次。把 $n=1$ 代入错解得 $8$，马上就能看出不对。
    correctSolution: |-
      第 $n$ 个数比第一个多 $(n-1)$ 个 $3$，是 $5+3(n-1)$。
      核对：$5+3\times0=5$，$5+3\times1=8$，$5+3\times2=11$。
    answer: $5+3(n-1)$
    points: [expressing-patterns]
    check: { let: { n: 'int(2, 30)' }, where: 'shown(2) - shown(1) === shown(4) && shown(3) - shown(2) === shown(4)', value: 'range(2, n).reduce(v => v + shown(4), shown(1))' }
  - id: joining-digits-place-value
    title: 把两个数拼成一个三位数
    aliases: [数位, 列代数式]
    problem: $a$ 是一位数（不为 $0$），$b$ 是两位数。把 $a$ 写在 $b$ 的左边，得到的三位数怎样表示？
    wrongWork: 左边的数乘 $10$，再加右边的数，得 $10a+b$。
    wrongAnswer: $10a+b$
    errorAnalysis: 照搬了两位数的写法。$b$ 占了十位和个位，$a$ 被推到百位上，表示 $a$ 个百。
    correctSolution: |-
      $a$ 在百位上，表示 $100a$；$b$ 的大小不变。
      这个三位数是 $100a+b$。
      用具体的数核对：$100\times3+45=345$。
    answer: $100a+b$
    points: [writing-algebraic-expressions]
    check: { let: { a: 'int(1, 9)', b: 'int(10, 99)' }, value: "+('' + a + b)" }
  - id: degree-of-a-monomial-with-pi
    title: 含 π 的单项式的次数
    aliases: [单项式的系数和次数]
    problem: 单项式 $-2^2\pi x^2y$ 的次数是多少？
    wrongWork: 把所有指数相加，$2+1+2+1=6$，次数是 $6$。
    wrongAnswer: $6$
    errorAnalysis: 把数字的指数和 $\pi$ 都算了进去。次数只是字母的指数之和，$2^2$ 和 $\pi$ 都是数，属于系数。
    correctSolution: |-
      数字因数是 $-4\pi$，它是系数。
      字母只有 $x$ 和 $y$，指数分别是 $2$ 和 $1$。
      次数是 $2+1=3$。
    answer: $3$
    points: [monomial]
    check:
      let: { x: 2, y: 2 }
      value: range(0, 9).find(k => near(shown(1), -4 * PI * 2 ** k))
  - id: negative-factor-before-brackets
    title: 括号前是负因数时去括号
    aliases: [去括号变号, 去括号漏乘]
    problem: 化简 $4x-3(x-2)$。
    wrongWork: 原式 $=4x-3x-6=x-6$。
    wrongAnswer: $x-6$
    errorAnalysis: 乘第二项时只乘了 $3$，忘了它前面的负号。括号外的乘数是 $-3$，它与 $-2$ 相乘得正数。
    correctSolution: |-
      用 $-3$ 乘括号内的每一项，得 $-3x$ 和 $6$。
      原式 $=4x-3x+6$
      $=x+6$。
    answer: $x+6$
    points: [removing-brackets]
    check: { let: { x: 'real(-9, 9)' }, value: shown(1) }
  - id: subtracting-a-polynomial-as-a-whole
    title: 求两个多项式的差
    aliases: [整式加减, A-B]
    problem: 求 $3a^2-a$ 减去 $a^2+2a-5$ 的差。
    wrongWork: |-
      $3a^2-a-a^2+2a-5$
      $=2a^2+a-5$。
    wrongAnswer: $2a^2+a-5$
    errorAnalysis: 列式时把多项式直接抄在减号后面，结果只减去了它的第一项。减数是整个多项式，必须先用括号括起来。
    correctSolution: |-
      列式为 $(3a^2-a)-(a^2+2a-5)$。
      去括号，得 $3a^2-a-a^2-2a+5$。
      合并同类项，得 $2a^2-3a+5$。
    answer: $2a^2-3a+5$
    points: [polynomial-addition-and-subtraction]
    check: { let: { a: 'real(-9, 9)' }, value: shown(1) - shown(2) }
  - id: trinomial-loses-a-term
    title: 由“几次几项式”求字母
    aliases: [二次三项式, 多项式的项数]
    problem: $x^{|m|}+(m-2)x+5$ 是关于 $x$ 的二次三项式，求 $m$。
    wrongWork: 次数是 $2$，所以 $|m|=2$，$m=\pm2$。
    wrongAnswer: $\pm2$
    errorAnalysis: 只用了“二次”，没有用“三项”。$m=2$ 时一次项的系数是 $0$，式子只剩两项。
    correctSolution: |-
      由“二次”，$m$ 的绝对值是 $2$，$m$ 是 $2$ 或 $-2$。
      由“三项”，$m-2\ne0$。
      所以 $m=-2$。
    answer: $-2$
    points: [polynomial]
    check: { value: 'range(-6, 6).filter(m => abs(m) === 2 && !near(shown(1, { m, x: 3 }), 3 ** 2 + 5))' }
  - id: like-terms-exponents-added
    title: 合并同类项时什么不变
    aliases: [合并同类项, 指数相加]
    problem: 化简 $3x^2+4x^2-x$。
    wrongWork: $3x^2+4x^2=7x^4$，所以原式 $=7x^4-x$。
    wrongAnswer: $7x^4-x$
    errorAnalysis: $3$ 个 $x^2$ 加 $4$ 个 $x^2$，是 $7$ 个 $x^2$。变的只是个数（系数），字母和它的指数都不变。
    correctSolution: |-
      原式 $=(3+4)x^2-x$
      $=7x^2-x$。
      $7x^2$ 与 $-x$ 不是同类项，不能再合并。
    answer: $7x^2-x$
    points: [combining-like-terms]
    check: { let: { x: 'real(2, 5)' }, value: shown(1) }
  - id: absolute-value-of-a-difference
    title: 化简含字母的绝对值
    aliases: [数轴与绝对值化简, 去绝对值加括号]
    problem: 已知 $a<0<b$，化简 $|b|-|a-b|$。
    wrongWork: 去掉绝对值符号，原式 $=b-(a-b)=2b-a$。
    wrongAnswer: $2b-a$
    errorAnalysis: 把绝对值符号直接换成了括号。要先判断里面整个式子的正负：小数减大数是负数，它的绝对值是它的相反数。
    correctSolution: |-
      因为 $b>0$，$a-b<0$，
      所以 $|b|=b$，$|a-b|=b-a$。
      原式 $=b-(b-a)=a$。
    answer: $a$
    points: [removing-brackets, absolute-value]
    check: { let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }, where: shown(1), value: shown(2) }
  - id: square-root-of-a-radical
    title: 求带根号的数的平方根
    aliases: [根号16的平方根]
    problem: 求 $\sqrt{16}$ 的平方根。
    wrongWork: 因为 $(\pm4)^2=16$，所以平方根是 $\pm4$。
    wrongAnswer: $\pm4$
    errorAnalysis: 把题目读成了“$16$ 的平方根”。$\sqrt{16}$ 本身是一个数，要先算出它，再求它的平方根。
    correctSolution: |-
      先算 $\sqrt{16}=4$。
      平方等于 $4$ 的数是 $2$ 和 $-2$。
      所以 $\sqrt{16}$ 的平方根是 $\pm2$。
    answer: $\pm2$
    points: [square-root, principal-square-root]
    check: { value: 'roots(t => t * t - shown(1), -20, 20)' }
  - id: two-square-roots-set-equal
    title: 已知两个平方根求原数
    aliases: [一个正数的两个平方根]
    problem: 一个正数的两个不同的平方根是 $2a-1$ 和 $a-5$，求这个正数。
    wrongWork: 由 $2a-1=a-5$ 得 $a=-4$，所以这个数是 $(-9)^2=81$。
    wrongAnswer: $81$
    errorAnalysis: 以为同一个数的平方根应当相等。正数的两个平方根互为相反数，它们的和是 $0$。
    correctSolution: |-
      两个平方根互为相反数，$(2a-1)+(a-5)=0$。
      解得 $a=2$，两个平方根是 $3$ 和 $-3$。
      这个正数是 $3^2=9$。
    answer: $9$
    points: [square-root]
    check:
      let: { a: 'int(-5, 5)' }
      where: shown(1) ** 2 === shown(2) ** 2 && shown(1) !== shown(2)
      value: shown(1) ** 2
  - id: cube-root-treated-like-square-root
    title: 立方根有几个
    aliases: [立方根与平方根混淆]
    problem: 求 $64$ 的立方根。
    wrongWork: 因为 $4^3=64$，开方要带正负号，所以立方根是 $\pm4$。
    wrongAnswer: $\pm4$
    errorAnalysis: 把平方根的规律套到了立方根上。负数的立方仍是负数，所以每个数只有一个立方根，符号与原数相同。
    correctSolution: |-
      $4^3=64$，而 $(-4)^3=-64$。
      立方等于 $64$ 的数只有 $4$，即 $\sqrt[3]{64}=4$。
    answer: $4$
    points: [cube-root]
    check: { value: 'roots(t => t ** 3 - shown(1), -20, 20)' }
  - id: judging-irrationals-by-appearance
    title: 凭外形判断无理数
    aliases: [无理数的个数, 实数分类]
    problem: 在 $\frac{22}{7}$，$\sqrt{25}$，$\frac{\pi}{2}$，$\sqrt[3]{-8}$，$\sqrt{6}$ 中，无理数有几个？
    wrongWork: $\frac{22}{7}$ 和 $\frac{\pi}{2}$ 是分数，其余三个带根号，所以无理数有 $3$ 个。
    wrongAnswer: $3$ 个
    errorAnalysis: 只看有没有根号或分数线，没有看数本身。开得尽方的数是有理数；$\frac{\pi}{2}$ 虽有分数线，却不是两个整数的比。
    correctSolution: |-
      $\sqrt{25}=5$，$\sqrt[3]{-8}=-2$，它们和 $\frac{22}{7}$ 都是有理数。
      $\frac{\pi}{2}$ 和 $\sqrt{6}$ 是无限不循环小数。
      所以无理数有 $2$ 个。
    answer: $2$ 个
    points: [irrational-numbers]
    check: { value: 'range(1, 5).filter(i => !range(1, 50).some(q => near(shown(i) * q, round(shown(i) * q)))).length' }
  - id: absolute-value-of-a-radical-difference
    title: 绝对值里含有无理数
    aliases: [实数的运算, 去绝对值符号]
    problem: 计算 $|\sqrt{5}-3|+\sqrt{5}$。
    wrongWork: 原式 $=\sqrt{5}-3+\sqrt{5}=2\sqrt{5}-3$。
    wrongAnswer: $2\sqrt{5}-3$
    errorAnalysis: 把绝对值符号当作普通括号直接去掉了。应先估算里面的正负，是负数就要取它的相反数。
    correctSolution: |-
      因为 $5<9$，所以 $\sqrt{5}<3$，$\sqrt{5}-3$ 是负数。
      $|\sqrt{5}-3|=3-\sqrt{5}$。
      原式 $=3-\sqrt{5}+\sqrt{5}=3$。
    answer: $3$
    points: [operations-on-real-numbers, estimating-square-roots]
    check: { value: shown(1) }
  - id: fractional-part-after-subtraction
    title: 减去一个无理数后的小数部分
    aliases: [整数部分与小数部分, 无理数的估算]
    problem: 求 $6-\sqrt{7}$ 的小数部分。
    wrongWork: $\sqrt{7}$ 的整数部分是 $2$，所以 $6-\sqrt{7}$ 的整数部分是 $4$，小数部分是 $2-\sqrt{7}$。
    wrongAnswer: $2-\sqrt{7}$
    errorAnalysis: 减去的数比 $2$ 大，差就比 $4$ 小。要先估计整个式子的范围；小数部分不会是负数，错解却小于 $0$。
    correctSolution: |-
      因为 $2<\sqrt{7}<3$，所以 $3<6-\sqrt{7}<4$，整数部分是 $3$。
      小数部分是 $6-\sqrt{7}-3=3-\sqrt{7}$。
    answer: $3-\sqrt{7}$
    points: [estimating-square-roots]
    check: { value: shown(1) % 1 }
  - id: mixing-up-exponent-laws
    title: 指数该相加还是相乘
    aliases: [幂的运算, 同底数幂与幂的乘方混淆]
    problem: 计算 $a^2\cdot a^4\cdot(a^3)^2$。
    wrongWork: 原式 $=a^8\cdot a^6=a^{14}$。
    wrongAnswer: $a^{14}$
    errorAnalysis: 看到 $a^2\cdot a^4$ 中的乘号，就把指数也相乘了。指数记录的是 $a$ 的个数：同底数幂相乘时指数相加，幂的乘方时指数才相乘。
    correctSolution: |-
      同底数幂相乘，$a^2\cdot a^4=a^6$。
      幂的乘方，$(a^3)^2=a^6$。
      原式 $=a^6\cdot a^6=a^{12}$。
    answer: $a^{12}$
    points: [multiplying-powers-with-same-base, raising-a-power-to-a-power]
    check: { let: { a: 'real(1.1, 2)' }, value: shown(1) }
  - id: coefficient-left-out-of-a-power
    title: 积的乘方中的系数
    aliases: [系数漏乘方]
    problem: 计算 $(-2a^2b)^3$。
    wrongWork: 原式 $=-2\times3\cdot a^6b^3=-6a^6b^3$。
    wrongAnswer: $-6a^6b^3$
    errorAnalysis: 字母的指数要乘 $3$，于是顺手把系数也乘了 $3$。系数是积的一个因式，应当求它的三次方。
    correctSolution: |-
      每个因式分别乘方，原式 $=(-2)^3\cdot(a^2)^3\cdot b^3$。
      $(-2)^3=-8$，所以结果是 $-8a^6b^3$。
    answer: $-8a^6b^3$
    points: [raising-a-product-to-a-power]
    check: { let: { a: 'real(1, 2)', b: 'nonzero(-3, 3)' }, value: shown(1) }
  - id: splitting-an-exponent-difference
    title: 逆用幂的运算求值
    aliases: [已知a的m次方, 同底数幂的除法]
    problem: 已知 $a^m=6$，$a^n=2$，求 $a^{2m-n}$ 的值。
    wrongWork: $a^{2m-n}=(a^m)^2-a^n=36-2=34$。
    wrongAnswer: $34$
    errorAnalysis: 把指数中的减号直接搬到了两个幂之间。指数相减来自同底数幂相除，还原时要写成除法。
    correctSolution: |-
      $a^{2m-n}=a^{2m}\div a^n$
      $=(a^m)^2\div a^n$
      $=6^2\div2=18$。
    answer: $18$
    points: [using-power-laws-backwards, dividing-powers-with-same-base]
    check:
      let: { a: 'real(2, 5)', m: 'roots(t => a ** t - 6, 0, 5)[0]', n: 'roots(t => a ** t - 2, 0, 5)[0]' }
      where: shown(1) && shown(2)
      value: shown(3)
  - id: lost-term-in-polynomial-division
    title: 多项式除以单项式的项数
    aliases: [整式的除法, 商漏项]
    problem: 计算 $(8x^3-4x^2+2x)\div(2x)$。
    wrongWork: 最后一项与除式相同，正好消去，原式 $=4x^2-2x$。
    wrongAnswer: $4x^2-2x$
    errorAnalysis: 把“相除”当成了“抵消”。相同的非零式子相除得 $1$，不是 $0$；被除式有三项，商也应有三项。
    correctSolution: |-
      三项分别除以 $2x$，得 $4x^2$，$-2x$，$1$。
      把商相加，得 $4x^2-2x+1$。
    answer: $4x^2-2x+1$
    points: [dividing-by-a-monomial]
    check: { let: { x: 'nonzero(-9, 9)' }, value: shown(1) }
  - id: wrong-term-first-in-difference-of-squares
    title: 平方差公式中谁减谁
    aliases: [平方差公式符号]
    problem: 计算 $(2x-3)(-2x-3)$。
    wrongWork: 由平方差公式，原式 $=(2x)^2-3^2=4x^2-9$。
    wrongAnswer: $4x^2-9$
    errorAnalysis: 按书写位置把第一项当成了公式中的 $a$。应当按符号来认：两个因式中相同的项才是 $a$，符号相反的项是 $b$。
    correctSolution: |-
      相同的项是 $-3$，符号相反的项是 $2x$ 与 $-2x$。
      原式 $=(-3+2x)(-3-2x)$
      $=(-3)^2-(2x)^2=9-4x^2$。
    answer: $9-4x^2$
    points: [multiplying-sum-by-difference]
    check: { let: { x: 'real(-9, 9)' }, value: shown(1) }
  - id: squaring-term-by-term
    title: 二项式的平方
    aliases: [完全平方公式, 漏中间项]
    problem: 计算 $(3a-2)^2$。
    wrongWork: 原式 $=(3a)^2-2^2=9a^2-4$。
    wrongAnswer: $9a^2-4$
    errorAnalysis: 照着积的乘方，把两项分别平方了。差的平方是两个相同的多项式相乘，会出现两个交叉的乘积，末项的平方也是正的。
    correctSolution: |-
      用完全平方公式，原式 $=(3a)^2-2\cdot3a\cdot2+2^2$
      $=9a^2-12a+4$。
    answer: $9a^2-12a+4$
    points: [squaring-a-binomial]
    check: { let: { a: 'real(-9, 9)' }, value: shown(1) }
  - id: subtracting-a-product-of-polynomials
    title: 减号后面的两个多项式相乘
    aliases: [整式混合运算, 展开不加括号]
    problem: 化简 $(x+3)^2-(x+1)(x-4)$。
    wrongWork: 原式 $=x^2+6x+9-x^2-3x-4=3x+5$。
    wrongAnswer: $3x+5$
    errorAnalysis: 减去的是整个乘积，错解只给它的第一项变了号。展开和去括号要分成两步写。
    correctSolution: |-
      原式 $=x^2+6x+9-(x^2-3x-4)$
      $=x^2+6x+9-x^2+3x+4$
      $=9x+13$。
    answer: $9x+13$
    points: [polynomial-times-polynomial, squaring-a-binomial]
    check: { let: { x: 'real(1, 9)' }, value: shown(1) }
  - id: opposite-factors-in-factoring
    title: 公因式互为相反数
    aliases: [提公因式变号, 因式分解]
    problem: 分解因式：$x(a-b)+3(b-a)$。
    wrongWork: 两项都有 $a$ 与 $b$ 的差，原式 $=(a-b)(x+3)$。
    wrongAnswer: $(a-b)(x+3)$
    errorAnalysis: 把 $b-a$ 与 $a-b$ 当成了同一个因式。它们互为相反数，调换顺序时要提出一个负号。
    correctSolution: |-
      因为 $b-a=-(a-b)$，
      所以原式 $=x(a-b)-3(a-b)$
      $=(a-b)(x-3)$。
    answer: $(a-b)(x-3)$
    points: [taking-out-a-common-factor]
    check: { let: { x: 'real(-9, 9)', a: 'real(-9, 9)', b: 'real(-9, 9)' }, value: shown(1) }
  - id: perfect-square-middle-coefficient
    title: 完全平方式中的待定系数
    aliases: [完全平方式求k, 完全平方式漏解]
    problem: 已知 $x^2+kx+25$ 是完全平方式，求常数 $k$。
    wrongWork: 因为 $(x+5)^2=x^2+10x+25$，所以 $k=10$。
    wrongAnswer: $k=10$
    errorAnalysis: 看到 $kx$ 前面是加号，就只想到和的平方。$k$ 本身可以是负数，差的平方也是完全平方式。
    correctSolution: |-
      首尾两项分别是 $x$ 和 $5$ 的平方。
      原式可以是 $(x+5)^2$，也可以是 $(x-5)^2$。
      中间项是 $10x$ 或 $-10x$，所以 $k=\pm10$。
    answer: $k=\pm10$
    points: [factoring-a-perfect-square]
    check:
      value: range(-30, 30).filter(k => range(-9, 9).some(p => range(0, 3).every(x => shown(1, { k, x }) === (x + p) ** 2)))
  - id: stopping-factoring-too-soon
    title: 因式分解到哪一步为止
    aliases: [分解不彻底]
    problem: 分解因式：$3x^3-12x$。
    wrongWork: 提出公因式 $3x$，原式 $=3x(x^2-4)$。
    wrongAnswer: $3x(x^2-4)$
    errorAnalysis: 得到乘积的形式就停下了。这个等式虽然成立，但 $x^2-4$ 还能用平方差公式分解；因式分解必须进行到每个因式都不能再分解。
    correctSolution: |-
      提公因式，得 $3x(x^2-4)$。
      再分解括号内的式子，$x^2-4=(x+2)(x-2)$。
      所以原式 $=3x(x+2)(x-2)$。
    answer: $3x(x+2)(x-2)$
    points: [factoring-completely]
  - id: dropping-a-common-numerical-factor
    title: 因式分解时处理分数系数
    aliases: [因式分解去分母, 恒等变形]
    problem: 分解因式：$\frac{1}{2}x^2-2x+2$。
    wrongWork: 各项都乘 $2$，原式 $=x^2-4x+4=(x-2)^2$。
    wrongAnswer: $(x-2)^2$
    errorAnalysis: 借用了解方程的去分母，使式子变成了原来的 $2$ 倍。因式分解不能改变式子的值，分数系数只能提到括号外。
    correctSolution: |-
      提出 $\frac{1}{2}$，原式 $=\frac{1}{2}(x^2-4x+4)$。
      用完全平方公式，得 $\frac{1}{2}(x-2)^2$。
    answer: $\frac{1}{2}(x-2)^2$
    points: [factoring-completely, factorisation-concept]
    check: { let: { x: 'real(-9, 9)' }, value: shown(1) }
  - id: common-factor-leaves-one
    title: 某一项恰好就是公因式
    aliases: [提公因式漏1, 漏项]
    problem: 分解因式：$6a^2b-9ab^2+3ab$。
    wrongWork: 提出 $3ab$ 后第三项没有了，原式 $=3ab(2a-3b)$。
    wrongAnswer: $3ab(2a-3b)$
    errorAnalysis: 提公因式是做除法，不是做减法，$3ab$ 除以自己得 $1$。原式有三项，括号里也应有三项。
    correctSolution: |-
      原式 $=3ab\cdot2a-3ab\cdot3b+3ab\cdot1$
      $=3ab(2a-3b+1)$。
    answer: $3ab(2a-3b+1)$
    points: [taking-out-a-common-factor]
    check: { let: { a: 'real(1, 9)', b: 'real(1, 9)' }, value: shown(1) }
  - id: grouping-without-sign-change
    title: 分组时括号前是负号
    aliases: [分组分解, 添括号变号]
    problem: 分解因式：$x^2-y^2+4y-4$。
    wrongWork: 原式 $=x^2-(y+2)^2=(x+y+2)(x-y-2)$。
    wrongAnswer: $(x+y+2)(x-y-2)$
    errorAnalysis: 把后三项放进带负号的括号，每一项都要变号，$+4y$ 应变成 $-4y$。把结果乘开，就能发现一次项的符号不对。
    correctSolution: |-
      原式 $=x^2-(y^2-4y+4)$
      $=x^2-(y-2)^2$
      $=(x+y-2)(x-y+2)$。
    answer: $(x+y-2)(x-y+2)$
    points: [factoring-by-grouping]
    check: { let: { x: 'real(1, 9)', y: 'real(1, 9)' }, value: shown(1) }
  - id: zero-fraction-without-checking
    title: 分式的值为零时求字母
    aliases: [分式值为0, 忽略分母]
    problem: $x$ 为何值时，分式 $\frac{|x|-3}{x+3}$ 的值为 $0$？
    wrongWork: 令 $|x|-3=0$，得 $x=\pm3$。
    wrongAnswer: $x=\pm3$
    errorAnalysis: 只看了分子。分式的值为 $0$ 的前提是分式有意义，使分母为 $0$ 的值必须舍去。
    correctSolution: |-
      由分子 $|x|-3=0$，得 $x=3$ 或 $x=-3$。
      分母 $x+3\ne0$，所以 $x\ne-3$。
      因此 $x=3$。
    answer: $x=3$
    points: [fraction-equal-to-zero]
    check: { solves: shown(2) === shown(3), for: x }
  - id: cancelling-terms-not-factors
    title: 约分能约去什么
    aliases: [分式约分, 分式化简]
    problem: 约分：$\frac{x^2+3x}{x^2-9}$。
    wrongWork: 分子、分母约去 $x^2$，得 $\frac{3x}{-9}=-\frac{x}{3}$。
    wrongAnswer: $-\frac{x}{3}$
    errorAnalysis: 划掉 $x^2$ 相当于分子、分母同减一个式子，分式的值变了。约分是同除以公因式，必须先把分子、分母化成乘积。
    correctSolution: |-
      分解因式，原式 $=\frac{x(x+3)}{(x+3)(x-3)}$。
      约去公因式 $x+3$，得 $\frac{x}{x-3}$。
    answer: $\frac{x}{x-3}$
    points: [reducing-algebraic-fractions]
    check: { let: { x: 'real(-9, 9)' }, where: abs(x * x - 9) > 0.5, value: shown(1) }
  - id: fraction-bar-as-brackets
    title: 分式相减时分子是多项式
    aliases: [分数线的括号作用, 分式加减符号]
    problem: 计算 $\frac{3x}{x+1}-\frac{x-2}{x+1}$。
    wrongWork: 原式 $=\frac{3x-x-2}{x+1}=\frac{2x-2}{x+1}$。
    wrongAnswer: $\frac{2x-2}{x+1}$
    errorAnalysis: 分数线有括号的作用。合成一个分式后，原来的分数线没有了，要给第二个分子补上括号，减去的是整个 $x-2$。
    correctSolution: |-
      原式 $=\frac{3x-(x-2)}{x+1}$
      $=\frac{2x+2}{x+1}$
      $=\frac{2(x+1)}{x+1}=2$。
    answer: $2$
    points: [adding-and-subtracting-fractions]
    check: { let: { x: 'real(-9, 9)' }, where: abs(x + 1) > 0.2, value: shown(1) }
  - id: clearing-denominators-in-an-expression
    title: 分式计算与解方程的区别
    aliases: [分式化简去分母, 通分丢分母]
    problem: 计算 $\frac{a^2}{a-1}-a-1$。
    wrongWork: |-
      各项都乘 $a-1$，原式 $=a^2-(a+1)(a-1)$
      $=a^2-a^2+1=1$。
    wrongAnswer: $1$
    errorAnalysis: 把通分做成了去分母。方程有两边，可以同乘一个式子；单独一个算式乘了 $a-1$，值就变了。
    correctSolution: |-
      把 $-a-1$ 看作 $-(a+1)$，再通分。
      原式 $=\frac{a^2-(a+1)(a-1)}{a-1}$
      $=\frac{a^2-(a^2-1)}{a-1}=\frac{1}{a-1}$。
    answer: $\frac{1}{a-1}$
    points: [adding-and-subtracting-fractions]
    check: { let: { a: 'real(-9, 9)' }, where: abs(a - 1) > 0.2, value: shown(1) }
  - id: choosing-a-forbidden-value
    title: 化简后自选数值代入
    aliases: [分式化简求值, 选一个合适的数]
    problem: 先化简 $\frac{x+2}{x}\div\frac{x-1}{x^2-x}$，再从 $0$，$1$，$3$ 中选一个合适的数代入求值。
    wrongWork: 化简得 $x+2$，它没有分母，取最好算的 $x=0$，值为 $2$。
    wrongAnswer: $2$
    errorAnalysis: 只对照化简后的式子选数。约去的因式同样不能为 $0$，所选的数要使原式的每个分母和除式都不为 $0$。
    correctSolution: |-
      原式 $=\frac{x+2}{x}\cdot\frac{x(x-1)}{x-1}=x+2$。
      原式有意义要求 $x\ne0$ 且 $x\ne1$，只能取 $x=3$。
      这时原式的值是 $3+2=5$。
    answer: $5$
    points: [simplifying-and-evaluating-fractions]
    check:
      let: { x: 'pick(shown(2), shown(3), shown(4))' }
      where: abs(shown(1)) < 1e300
      value: shown(1)
  - id: negative-exponent-as-negative-number
    title: 负指数幂的意义
    aliases: [负整数指数幂, 负次方]
    problem: 计算 $\left(\frac{1}{2}\right)^{-2}+(\pi-3)^0$。
    wrongWork: 原式 $=-\frac{1}{4}+1=\frac{3}{4}$。
    wrongAnswer: $\frac{3}{4}$
    errorAnalysis: 把指数的负号挪到了结果前面。负指数表示取倒数，正数的任何整数次幂都是正数。
    correctSolution: |-
      $\left(\frac{1}{2}\right)^{-2}=1\div\left(\frac{1}{2}\right)^2=4$。
      因为 $\pi-3\ne0$，所以 $(\pi-3)^0=1$。
      原式 $=4+1=5$。
    answer: $5$
    points: [negative-integer-exponents, zero-exponent]
    check: { value: shown(1) }
  - id: counting-zeros-in-a-small-number
    title: 较小的数的科学记数法
    aliases: [负指数数0]
    problem: 用科学记数法表示 $0.000072$。
    wrongWork: 小数点后有 $4$ 个 $0$，所以是 $7.2\times10^{-4}$。
    wrongAnswer: $7.2\times10^{-4}$
    errorAnalysis: 只数了小数点后面的 $0$。指数由小数点移动的位数决定，小数点还要再越过第一个非零数字。
    correctSolution: |-
      把小数点移到 $7$ 的后面，得到 $7.2$。
      小数点向右移动了 $5$ 位，指数是 $-5$。
      所以 $0.000072=7.2\times10^{-5}$。
    answer: $7.2\times10^{-5}$
    points: [scientific-notation-for-small-numbers]
    check: { value: shown(1) }
  - id: radical-in-a-denominator-domain
    title: 根式在分母上的取值范围
    aliases: [二次根式有意义, 自变量取值范围, 定义域]
    problem: 式子 $\frac{1}{\sqrt{x-2}}$ 在实数范围内有意义，求 $x$ 的取值范围。
    wrongWork: 被开方数非负，$x-2\ge0$，所以 $x\ge2$。
    wrongAnswer: $x\ge2$
    errorAnalysis: 只考虑了根号的要求。这个根式同时还是分母，它的值不能为 $0$，两个条件都要满足。
    correctSolution: |-
      根式有意义，需要 $x-2\ge0$。
      分母不为 $0$，需要 $x-2\ne0$。
      合起来是 $x-2>0$，即 $x>2$。
    answer: $x>2$
    points: [quadratic-radical-concept, algebraic-fraction-concept, range-of-independent-variable]
    check: { solves: abs(shown(1)) < 1e300, for: x }
  - id: root-and-square-cancelled-blindly
    title: 根号下是一个平方
    aliases: [根号a方, 二次根式的性质]
    problem: 已知 $1<a<3$，化简 $\sqrt{(a-3)^2}+a$。
    wrongWork: 根号与平方抵消，原式 $=a-3+a=2a-3$。
    wrongAnswer: $2a-3$
    errorAnalysis: 算术平方根不会是负数，而这里的 $a-3$ 是负数。先平方再开方，得到的是绝对值，要根据条件再去掉绝对值符号。
    correctSolution: |-
      $\sqrt{(a-3)^2}=|a-3|$。
      因为 $a<3$，所以 $|a-3|=3-a$。
      原式 $=3-a+a=3$。
    answer: $3$
    points: [properties-of-radicals]
    check: { let: { a: 'real(-2, 6)' }, where: shown(1), value: shown(2) }
  - id: moving-a-negative-factor-under-a-root
    title: 把根号外的字母移入根号
    aliases: [因式内移, 隐含条件]
    problem: 化简 $a\sqrt{-\frac{1}{a}}$。
    wrongWork: 原式 $=\sqrt{a^2\cdot\left(-\frac{1}{a}\right)}=\sqrt{-a}$。
    wrongAnswer: $\sqrt{-a}$
    errorAnalysis: 没有发现根式有意义就隐含着 $a<0$，原式是负数。只有非负的因式才能平方后移入根号，负号要留在外面。
    correctSolution: |-
      由 $-\frac{1}{a}>0$，得 $a<0$。
      把 $a$ 写成 $-(-a)$，只把正数 $-a$ 移入根号。
      原式 $=-\sqrt{(-a)^2\cdot\left(-\frac{1}{a}\right)}$，即 $-\sqrt{-a}$。
    answer: $-\sqrt{-a}$
    points: [multiplying-radicals, quadratic-radical-concept]
    check: { let: { a: 'real(-9, -0.2)' }, value: shown(1) }
  - id: root-of-a-mixed-number
    title: 被开方数是带分数
    aliases: [带分数开方]
    problem: 化简 $\sqrt{4\frac{1}{9}}$。
    wrongWork: 原式 $=\sqrt{4}\times\sqrt{\frac{1}{9}}=2\times\frac{1}{3}=\frac{2}{3}$。
    wrongAnswer: $\frac{2}{3}$
    errorAnalysis: 把带分数看成了整数与分数的积。带分数是两部分的和，不能分别开方，要先化成假分数。
    correctSolution: |-
      $4\frac{1}{9}=\frac{37}{9}$。
      原式 $=\frac{\sqrt{37}}{\sqrt{9}}=\frac{\sqrt{37}}{3}$。
    answer: $\frac{\sqrt{37}}{3}$
    points: [dividing-radicals, simplest-radical-form]
    check: { value: shown(1) }
  - id: adding-radicands
    title: 二次根式相加
    aliases: [根号相加, 同类二次根式]
    problem: 计算 $\sqrt{8}+\sqrt{18}$。
    wrongWork: 原式 $=\sqrt{8+18}=\sqrt{26}$。
    wrongAnswer: $\sqrt{26}$
    errorAnalysis: 把乘法的法则用到了加法上。被开方数可以相乘、相除，却不能相加减；加减时要先化简，再合并系数。
    correctSolution: |-
      化成最简二次根式，$\sqrt{8}=2\sqrt{2}$，$\sqrt{18}=3\sqrt{2}$。
      原式 $=2\sqrt{2}+3\sqrt{2}=5\sqrt{2}$。
    answer: $5\sqrt{2}$
    points: [adding-and-subtracting-radicals]
    check: { value: shown(1) }
  - id: radical-sum-squared
    title: 两个二次根式的差的平方
    aliases: [二次根式的混合运算, 漏中间项]
    problem: 计算 $(2\sqrt{3}-\sqrt{2})^2$。
    wrongWork: 平方与根号抵消，原式 $=12-2=10$。
    wrongAnswer: $10$
    errorAnalysis: 把差的平方算成了平方的差。带根号的数同样要用完全平方公式，中间项一般仍带根号。
    correctSolution: |-
      原式 $=(2\sqrt{3})^2-2\times2\sqrt{3}\times\sqrt{2}+(\sqrt{2})^2$
      $=12-4\sqrt{6}+2$
      $=14-4\sqrt{6}$。
    answer: $14-4\sqrt{6}$
    points: [mixed-operations-with-radicals]
    check: { value: shown(1) }
  - id: minus-before-absolute-value-with-radical
    title: 混合运算中减去一个绝对值
    aliases: [实数的混合运算, 去绝对值不加括号]
    problem: 计算 $\sqrt{8}-|\sqrt{2}-3|+\left(\frac{1}{3}\right)^{-1}$。
    wrongWork: 原式 $=2\sqrt{2}-3-\sqrt{2}+3=\sqrt{2}$。
    wrongAnswer: $\sqrt{2}$
    errorAnalysis: 绝对值化成 $3-\sqrt{2}$ 没有错，但它是一个整体，前面有减号，必须先加括号。
    correctSolution: |-
      原式 $=2\sqrt{2}-(3-\sqrt{2})+3$
      $=2\sqrt{2}-3+\sqrt{2}+3$
      $=3\sqrt{2}$。
    answer: $3\sqrt{2}$
    points: [mixed-real-number-calculation]
    check: { value: shown(1) }
