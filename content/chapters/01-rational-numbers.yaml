id: rational-numbers
number: 1
grade: 7
term: 1
title: 有理数
english: Rational numbers
sections:
  '1.1': 正数和负数
  '1.2': 有理数及其大小比较
points:
  - id: positive-and-negative-numbers
    section: '1.1'
    title: 正数和负数
    english: Positive and negative numbers
    aliases: [正负数, 正号, 负号, 非负数, 非正数]
    definition: 大于 $0$ 的数叫作正数；在正数前面加上负号“$-$”得到的数叫作负数。$0$ 既不是正数，也不是负数。
    keyPoints:
      - 数前面的“$+$”“$-$”叫作它的符号。正号可以省略，负号不能省略。
      - $0$ 是正数与负数的分界，不只表示“没有”：$0$ ℃ 就是一个确定的温度。
      - 正数和 $0$ 合称非负数，负数和 $0$ 合称非正数。看到“非”字，先想到 $0$。
      - 不带负号的数不一定是正数，$0$ 就是例外。
    example: |-
      在 $-3$，$+2.5$，$0$，$-\frac{1}{4}$，$7$ 中，找出负数和非负数。
      负数有 $-3$，$-\frac{1}{4}$。
      非负数包括正数和 $0$，有 $+2.5$，$0$，$7$。
  - id: quantities-with-opposite-meanings
    section: '1.1'
    title: 具有相反意义的量
    english: Quantities with opposite meanings
    aliases: [正负数的意义, 允许偏差, 负增长, 海拔]
    definition: 像收入与支出、上升与下降这样，属于同一类而意义相反的两个量，是具有相反意义的量。规定其中一种意义为正，另一种就用负数表示。
    keyPoints:
      - 两个量要同类、意义相反，数量可以不同，如收入 $50$ 元与支出 $20$ 元。
      - 先选定基准记作 $0$，再规定哪种意义为正。例如海拔以海平面为基准，高于海平面为正。
      - 包装上的“$(500\pm5)$ g”表示以 $500$ g 为标准，质量从 $495$ g 到 $505$ g 都合格。
      - 负号已经表示“相反”：增长 $-2\%$ 就是减少 $2\%$，不能再说成减少 $-2\%$。
    example: |-
      以 $80$ 分为基准，$86$ 分记作 $+6$ 分。$73$ 分怎样记？记作 $0$ 分的成绩是多少？
      $73$ 分比基准低 $7$ 分，记作 $-7$ 分。
      记作 $0$ 分表示与基准相同，实际成绩是 $80$ 分。
    examExample: |-
      一种袋装盐的包装上标着“$(500\pm5)$ g”。抽检 $5$ 袋，把超过 $500$ g 的克数记为正，不足的记为负，依次是 $+3$，$-6$，$+5$，$-2$，$+1$。
      （1）哪一袋不合格？它的质量是多少？
      （2）最重的一袋比最轻的一袋重多少克？
      解：（1）与 $500$ g 相差不超过 $5$ g 的都合格。
      只有第 $2$ 袋相差 $6$ g，不合格。
      它的质量是 $500-6=494$（g）。
      （2）第 $3$ 袋最重，是 $500+5=505$（g）；第 $2$ 袋最轻。
      $505-494=11$（g）。
      答：第 $2$ 袋不合格，质量是 $494$ g；最重的比最轻的重 $11$ g。
  - id: rational-number-concept
    section: '1.2'
    title: 有理数的概念与分类
    english: Rational numbers and their kinds
    aliases: [有理数的分类, 整数, 分数, 正有理数, 负有理数, 非负整数, 自然数]
    definition: 可以写成分数形式（分子、分母都是整数，分母不为 $0$）的数叫作有理数。整数可以看作分母为 $1$ 的分数形式，所以整数和分数都是有理数。
    keyPoints:
      - 正整数、$0$、负整数统称为整数。非负整数就是自然数，即 $0$ 和正整数。
      - 按符号分，有理数分为正有理数、$0$、负有理数三类。分类要不重复、不遗漏。
      - 有限小数和无限循环小数都能化成分数，是有理数，如 $0.25=\frac{1}{4}$，$0.333\cdots$ 就是 $\frac{1}{3}$。
      - 圆周率 $\pi$ 不能写成两个整数的比，不是有理数；$3.14$ 是有限小数，是有理数。
    example: |-
      在 $-5$，$0$，$\frac{2}{7}$，$-0.6$，$12$ 中，找出整数和负有理数。
      整数有 $-5$，$0$，$12$。
      $-0.6=-\frac{3}{5}$，所以负有理数有 $-5$，$-0.6$。
  - id: number-line
    section: '1.2'
    title: 数轴
    english: The number line
    aliases: [数轴三要素, 原点, 正方向, 单位长度, 正半轴, 负半轴]
    definition: 规定了原点、正方向和单位长度的直线叫作数轴。
    figure:
      about: 一条数轴，点 A 表示负 2.5，点 B 表示 2
      points: { _A: [-2.5, 0], _B: [2, 0] }
      draw:
        - numberline -3 3
        - dot _A _B accent
        - label (-2.5,0.45) "A"
        - label (2,0.45) "B"
    keyPoints:
      - 原点表示 $0$，通常取向右为正方向。原点把数轴分成正半轴和负半轴。
      - 正数在正半轴上，负数在负半轴上。如图，点 $A$ 表示 $-2.5$，点 $B$ 表示 $2$。
      - 每个有理数都可以用数轴上的一个点表示：符号决定它在原点的哪一侧，符号后的数决定它离原点多远。
      - 单位长度可以按需要选取，但同一条数轴上必须一致。
      - 只给距离、不给方向时，符合条件的点通常左右各有一个。
    example: |-
      数轴上，与表示 $1$ 的点相距 $3$ 个单位长度的点表示什么数？
      向右数 $3$ 个单位长度，得到 $4$。
      向左数 $3$ 个单位长度，得到 $-2$。
      所以这个点表示 $4$ 或 $-2$。
  - id: opposite-numbers
    section: '1.2'
    title: 相反数
    english: Opposite numbers
    aliases: [互为相反数, additive inverse]
    definition: 像 $2$ 和 $-2$ 这样，只有符号不同的两个数互为相反数。$0$ 的相反数是 $0$。
    figure:
      about: 数轴上表示负 2 和 2 的点分别在原点两侧，到原点的距离都是 2
      points: { _A: [-2, 0], _B: [2, 0] }
      draw:
        - numberline -3 3
        - dot _A _B accent
        - arrow (0,0.4) (-2,0.4) accent
        - arrow (0,0.4) (2,0.4) accent
        - segment (0,0) (0,0.6) dashed thin
        - label (-1,0.75) "2"
        - label (1,0.75) "2"
    keyPoints:
      - 互为相反数的两个数（$0$ 除外），在数轴上位于原点两侧，到原点的距离相等。
      - 在一个数前面添上“$-$”，就得到它的相反数：$a$ 的相反数是 $-a$。
      - 相反数是两个数之间的关系，不能单独说“$-2$ 是相反数”。相反数等于本身的数只有 $0$。
      - $-a$ 不一定是负数：$a$ 是负数时，$-a$ 是正数；$a$ 是 $0$ 时，$-a$ 也是 $0$。
    example: |-
      已知 $a$ 的相反数是 $3.5$，求 $a$。
      $a$ 与 $3.5$ 互为相反数，它们只有符号不同。
      所以 $a=-3.5$。
    formulas: [opposite-of-an-opposite]
  - id: simplifying-multiple-signs
    section: '1.2'
    title: 多重符号的化简
    english: Simplifying repeated signs
    aliases: [化简符号, 双重负号]
    definition: 一个数前面添“$+$”仍是这个数，添“$-$”表示它的相反数。按这个意义从里向外去掉括号，就能把多个符号化成一个。
    keyPoints:
      - 取两次相反数，就回到原来的数，如 $-(-5)=5$。
      - 正号不影响结果，可以直接略去。
      - 一个正数前面有偶数个负号，结果为正；有奇数个负号，结果为负。
      - 判断一个数的正负要先化简，不能只看最前面的符号。
    example: |-
      化简 $-[+(-4)]$ 和 $-[-(-4)]$。
      第一个数有两个负号，$-[+(-4)]=4$。
      第二个数有三个负号，$-[-(-4)]=-4$。
    formulas: [opposite-of-an-opposite]
  - id: absolute-value
    section: '1.2'
    title: 绝对值
    english: Absolute value
    aliases: [去绝对值, 绝对值的几何意义, 绝对值的非负性, abs, '|x|', 到原点的距离]
    definition: 数轴上表示数 $a$ 的点与原点的距离，叫作数 $a$ 的绝对值，记作 $|a|$。
    keyPoints:
      - 正数的绝对值是它本身，负数的绝对值是它的相反数，$0$ 的绝对值是 $0$。
      - 距离不会是负的，所以任何数的绝对值都是非负数，绝对值最小的数是 $0$。
      - 互为相反数的两个数绝对值相等。绝对值等于某个正数的数有两个，它们互为相反数。
      - 去绝对值符号之前，先判断里面的数的正负。$|a|=a$ 说明 $a$ 是正数或 $0$，不要漏掉 $0$。
    example: |-
      求 $-|-6|$ 的值，并写出绝对值等于 $6$ 的数。
      先求绝对值，$|-6|=6$，再取相反数，得 $-|-6|=-6$。
      与原点的距离是 $6$ 的点有两个，所以绝对值等于 $6$ 的数是 $6$ 和 $-6$。
    examExample: |-
      $a$，$b$ 是有理数，下列说法一定正确的是（　　）
      A．如果 $|a|=|b|$，那么 $a=b$
      B．如果 $|a|=-a$，那么 $a$ 是负数
      C．如果 $a>b$，那么 $|a|>|b|$
      D．如果 $a=-b$，那么 $|a|=|b|$
      解：说法不对，举一个反例就够了。
      A．$|3|=|-3|$，但 $3\ne-3$，不对。
      B．$0$ 的绝对值也等于它的相反数，而 $0$ 不是负数，不对。
      C．$1>-4$，但 $|1|<|-4|$，不对。
      D．表示互为相反数的两个数的点，到原点的距离相等，正确。
      故选 D。
    formulas: [absolute-value-by-cases]
  - id: comparing-rational-numbers
    section: '1.2'
    title: 有理数的大小比较
    english: Comparing rational numbers
    aliases: [比大小, 负数比较大小]
    definition: 在正方向向右的数轴上，左边的点表示的数小于右边的点表示的数。
    keyPoints:
      - 正数大于 $0$，$0$ 大于负数，正数大于负数。
      - 两个负数，绝对值大的反而小，因为它在数轴上更靠左。
      - 比较多个数时，把它们标在数轴上，再从左到右用“$<$”连接。
      - 带有多重符号或绝对值符号的数，先化简再比较。
      - 最大的负整数是 $-1$，最小的正整数是 $1$；没有最大的有理数，也没有最小的有理数。
    example: |-
      比较 $-\frac{2}{3}$ 与 $-\frac{3}{5}$ 的大小。
      它们的绝对值分别是 $\frac{2}{3}=\frac{10}{15}$，$\frac{3}{5}=\frac{9}{15}$。
      因为 $\frac{10}{15}>\frac{9}{15}$，所以 $-\frac{2}{3}<-\frac{3}{5}$。
    examExample: |-
      有理数 $a$，$b$ 在数轴上的位置如图。把 $a$，$-a$，$b$，$-b$ 从小到大排列，正确的是（　　）
      A．$a<b<-b<-a$
      B．$a<-b<b<-a$
      C．$-b<a<b<-a$
      D．$-a<-b<b<a$
      解：由图可知，$-3<a<-2$，$1<b<2$。
      $\because$ 表示相反数的两个点在原点两侧，到原点的距离相等，
      $\therefore 2<-a<3$，$-2<-b<-1$。
      $\therefore a<-b<b<-a$。
      故选 B。
    examFigure:
      about: 数轴上，a 在负 3 与负 2 之间，b 在 1 与 2 之间
      draw:
        - numberline -3 3
        - dot (-2.4,0) (1.3,0) accent
        - label (-2.4,0.45) "a"
        - label (1.3,0.45) "b"
    formulas: [comparing-two-negatives]
formulas:
  - id: opposite-of-an-opposite
    category: algebra
    name: 相反数的相反数
    english: The opposite of an opposite
    aliases: [双重负号化简]
    statement: 一个数的相反数的相反数是它本身。
    latex: -(-a)=a
    conditions: $a$ 可以是正数、负数或 $0$。
    variables:
      a: 任意一个数
    check:
      let: { a: 'real(-20, 20)' }
  - id: absolute-value-by-cases
    category: algebra
    name: 绝对值的求法
    english: Absolute value by cases
    aliases: [去绝对值公式, 绝对值的代数意义]
    statement: 正数的绝对值是它本身，负数的绝对值是它的相反数，$0$ 的绝对值是 $0$。
    latex: '|a|=\begin{cases}a, & a>0\\0, & a=0\\-a, & a<0\end{cases}'
    conditions: 对任意数 $a$ 都成立；$a$ 的正负不确定时，要分情况讨论。
    variables:
      a: 绝对值符号内的数或式子
    check:
      let: { a: 'pick(0, real(-9, 9), real(-1, 1))' }
  - id: comparing-two-negatives
    category: algebra
    name: 两个负数比较大小
    english: Comparing two negative numbers
    aliases: [绝对值大的反而小]
    statement: 两个负数，绝对值大的反而小。
    latex: '|a|>|b|\Leftrightarrow a<b'
    conditions: $a<0$，$b<0$。
    variables:
      a: 一个负数
      b: 另一个负数
    check:
      let: { a: 'real(-20, -0.1)', b: 'real(-20, -0.1)' }
