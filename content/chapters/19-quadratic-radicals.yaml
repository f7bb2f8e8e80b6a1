id: quadratic-radicals
number: 19
grade: 8
term: 2
title: 二次根式
english: Quadratic radicals
sections:
  '19.1': 二次根式及其性质
  '19.2': 二次根式的乘法与除法
  '19.3': 二次根式的加法与减法
  专题: 方法与模型
points:
  - id: quadratic-radical-concept
    section: '19.1'
    title: 二次根式的概念与有意义的条件
    english: Radicals and where they are defined
    aliases: [二次根式有意义, 二次根号, 被开方数非负, 双重非负性]
    definition: 形如 $\sqrt{a}$（$a\ge0$）的式子叫作二次根式，它表示 $a$ 的算术平方根。
    keyPoints:
      - 负数没有平方根，所以二次根式在实数范围内有意义的条件是被开方数大于或等于 $0$。
      - 二次根式的值也是非负数，即 $\sqrt{a}\ge0$。
      - 一个式子含有多个根式或分母时，把各个条件列成不等式组。$\sqrt{a}$ 与 $\sqrt{-a}$ 同时有意义，只能 $a=0$。
      - 二次根式单独作分母时，被开方数必须大于 $0$，不能取等号。
    example: |-
      $x$ 满足什么条件时，$\frac{\sqrt{x+2}}{x-1}$ 在实数范围内有意义？
      需要 $x+2\ge0$，并且 $x-1\ne0$。
      所以 $x\ge-2$ 且 $x\ne1$。
    examExample: |-
      实数 $x$，$y$ 满足 $y=\sqrt{x-5}+\sqrt{10-2x}+4$。
      （1）求 $x$，$y$；
      （2）一个等腰三角形的两边长是 $x$，$y$，求它的周长。
      解：（1）两个被开方数都不能是负数，
      $\therefore\begin{cases}x-5\ge0\\10-2x\ge0\end{cases}$
      $\therefore x=5$，从而 $y=4$。
      （2）腰长为 $5$ 时，$5+4>5$，能组成三角形，周长是 $5+5+4=14$；
      腰长为 $4$ 时，$4+4>5$，也能组成三角形，周长是 $4+4+5=13$。
      $\therefore$ 周长是 $13$ 或 $14$。
  - id: properties-of-radicals
    section: '19.1'
    title: 二次根式的性质
    english: Properties of radicals
    aliases: [根号a的平方, 根号下a方, 去根号]
    definition: 非负数先取算术平方根、再平方，得到它本身：$(\sqrt{a})^2=a$（$a\ge0$）。任意实数先平方、再取算术平方根，得到它的绝对值：$\sqrt{a^2}=|a|$。
    keyPoints:
      - 两个式子的运算顺序不同，$a$ 的范围也不同；只有 $a\ge0$ 时它们才相等。
      - 任何非负数都可以写成一个平方，如 $5=(\sqrt{5})^2$。
      - 被开方数是完全平方式时，先写成平方，再化成绝对值。
      - 根号与平方不能直接“抵消”：$\sqrt{(-3)^2}=3$，不是 $-3$。
    example: |-
      已知 $x<2$，化简 $\sqrt{x^2-4x+4}$。
      原式 $=\sqrt{(x-2)^2}=|x-2|$。
      因为 $x-2<0$，所以原式 $=2-x$。
    examExample: |-
      已知 $1<a<3$，化简 $\sqrt{a^2-6a+9}+(\sqrt{a-1})^2$ 的结果是（　　）
      A．$2a-4$
      B．$2$
      C．$4-2a$
      D．$-2$
      解：$\because1<a<3$，
      $\therefore a-3<0$，$a-1>0$。
      原式 $=\sqrt{(a-3)^2}+(a-1)$
      $=|a-3|+a-1$
      $=3-a+a-1=2$。
      故选 B。
    formulas: [square-of-a-radical, radical-of-a-square]
  - id: multiplying-radicals
    section: '19.2'
    title: 二次根式的乘法
    english: Multiplying radicals
    aliases: [根号相乘, 积的算术平方根]
    definition: 二次根式相乘，把被开方数相乘，根号不变，即 $\sqrt{a}\cdot\sqrt{b}=\sqrt{ab}$（$a\ge0$，$b\ge0$）。
    keyPoints:
      - 根号外有系数时，系数与系数相乘，被开方数与被开方数相乘。
      - 反过来用可以化简：$\sqrt{18}=\sqrt{9}\times\sqrt{2}=3\sqrt{2}$。
      - 根号外的正因数可以平方后移入根号，用来比较大小，如 $2\sqrt{3}=\sqrt{12}$；负号必须留在根号外。
      - 拆开的每个因数都必须非负：$\sqrt{(-4)\times(-9)}$ 要先写成 $\sqrt{4\times9}$。
    example: |-
      计算 $2\sqrt{6}\times3\sqrt{10}$。
      原式 $=6\sqrt{60}=6\sqrt{4\times15}$
      $=12\sqrt{15}$。
    formulas: [product-of-radicals]
  - id: dividing-radicals
    section: '19.2'
    title: 二次根式的除法
    english: Dividing radicals
    aliases: [根号相除, 商的算术平方根]
    definition: 二次根式相除，把被开方数相除，根号不变，即 $\frac{\sqrt{a}}{\sqrt{b}}=\sqrt{\frac{a}{b}}$（$a\ge0$，$b>0$）。
    keyPoints:
      - 根号外有系数时，系数与系数相除，被开方数与被开方数相除。
      - 反过来用可以化简：$\sqrt{\frac{5}{16}}=\frac{\sqrt{5}}{4}$。
      - 被开方数是带分数或小数时，先化成假分数或真分数。
      - 根号内的数不能与根号外的数直接约分：$\frac{\sqrt{6}}{2}$ 不等于 $\sqrt{3}$。
    example: |-
      计算 $\sqrt{1\frac{1}{2}}\div\sqrt{\frac{1}{8}}$。
      原式 $=\sqrt{\frac{3}{2}\times8}=\sqrt{12}$
      $=2\sqrt{3}$。
    formulas: [quotient-of-radicals]
  - id: simplest-radical-form
    section: '19.2'
    title: 最简二次根式
    english: Simplest radical form
    aliases: [二次根式的化简, 根号化简, 最简根式, 二次根式化简]
    definition: 被开方数不含分母，也不含能开得尽平方的因数或因式，这样的二次根式叫作最简二次根式。
    keyPoints:
      - 化简整数的算术平方根，先分出最大的平方因数，把它开方后移到根号外。
      - 被开方数有分母时，分子、分母同乘一个数，把分母凑成平方数。小数先化成分数。
      - 二次根式运算的结果一般要化成最简，并且分母中不含二次根式。
      - 能开出来的是因式，不是加数：$\sqrt{a^2+b^2}$ 已经是最简二次根式。
    example: |-
      把 $\sqrt{72}$ 和 $\sqrt{0.4}$ 化成最简二次根式。
      $\sqrt{72}=\sqrt{36\times2}=6\sqrt{2}$。
      $\sqrt{0.4}=\sqrt{\frac{2}{5}}=\sqrt{\frac{10}{25}}=\frac{\sqrt{10}}{5}$。
    formulas: [product-of-radicals, quotient-of-radicals]
  - id: rationalising-a-denominator
    section: '19.2'
    title: 分母有理化
    english: Rationalising a denominator
    aliases: [化去分母中的根号]
    definition: 把分子、分母同乘一个适当的式子，使分母中不再含有根号，这种变形叫作分母有理化。
    keyPoints:
      - 依据是分式的基本性质和 $(\sqrt{a})^2=a$：分母是 $\sqrt{a}$，就同乘 $\sqrt{a}$。
      - 先把分母化成最简二次根式，再只乘其中带根号的部分，数会小一些。
      - 分子必须同时乘，最后还要约去根号外的公因数。
    example: |-
      化简 $\frac{6}{\sqrt{8}}$。
      原式 $=\frac{6}{2\sqrt{2}}=\frac{3}{\sqrt{2}}$
      $=\frac{3\times\sqrt{2}}{\sqrt{2}\times\sqrt{2}}=\frac{3\sqrt{2}}{2}$。
    formulas: [rationalising-a-single-radical]
  - id: adding-and-subtracting-radicals
    section: '19.3'
    title: 二次根式的加法与减法
    english: Adding and subtracting radicals
    aliases: [二次根式的加减, 同类二次根式, 根号相加]
    definition: 二次根式相加减，先把每个根式化成最简二次根式，再把被开方数相同的合并。
    keyPoints:
      - 化成最简后被开方数相同的二次根式，常称为同类二次根式。
      - 合并的方法与合并同类项一样：系数相加减，根号部分不变。
      - 能否合并要化简后再看：$\sqrt{8}$ 与 $\sqrt{18}$ 能合并，$\sqrt{2}$ 与 $\sqrt{3}$ 不能。
      - 被开方数不能直接相加减：$\sqrt{2}+\sqrt{3}\ne\sqrt{5}$。
    example: |-
      计算 $\sqrt{27}-\sqrt{12}+\sqrt{\frac{1}{3}}$。
      原式 $=3\sqrt{3}-2\sqrt{3}+\frac{\sqrt{3}}{3}$
      $=\frac{4\sqrt{3}}{3}$。
    formulas: [combining-like-radicals]
  - id: mixed-operations-with-radicals
    section: '19.3'
    title: 二次根式的混合运算
    english: Mixed operations with radicals
    aliases: [二次根式化简求值, 根式计算]
    definition: 二次根式的混合运算按实数的运算顺序进行；运算律、多项式的乘法法则和乘法公式都可以使用。
    keyPoints:
      - 把每个二次根式看作一项，像整式那样展开，再化简、合并。
      - 形如 $(\sqrt{a}+\sqrt{b})(\sqrt{a}-\sqrt{b})$ 的积，用平方差公式直接得到 $a-b$。
      - 已知 $x=\sqrt{3}+1$，$y=\sqrt{3}-1$ 这类条件时，先算 $x+y$ 和 $xy$，再整体代入。
      - 平方时系数也要平方，$(2\sqrt{3})^2=12$；和的平方不要漏掉中间项。
    example: |-
      计算 $(\sqrt{3}+\sqrt{2})^2-\sqrt{24}$。
      原式 $=3+2\sqrt{6}+2-2\sqrt{6}$
      $=5$。
    examExample: |-
      已知 $x=\sqrt{5}+2$，$y=\sqrt{5}-2$，求：
      （1）$x^2-xy+y^2$；
      （2）$\frac{y}{x}-\frac{x}{y}$。
      解：由已知，$x+y=2\sqrt{5}$，$y-x=-4$，
      $xy=(\sqrt{5})^2-2^2=1$。
      （1）$x^2-xy+y^2=(x+y)^2-3xy$
      $=(2\sqrt{5})^2-3=17$。
      （2）$\frac{y}{x}-\frac{x}{y}=\frac{(y+x)(y-x)}{xy}$
      $=2\sqrt{5}\times(-4)=-8\sqrt{5}$。
    formulas: [difference-of-squares, square-of-a-sum, combining-like-radicals]
  - id: rationalising-with-a-conjugate
    section: '19.3'
    title: 用平方差公式进行分母有理化
    english: Rationalising with a conjugate
    aliases: [有理化因式, 共轭根式, 裂项相消]
    tag: extension
    definition: 分母是含二次根式的两项之和（或差）时，把分子、分母同乘这两项的差（或和），就能用平方差公式化去分母中的根号。
    keyPoints:
      - $\sqrt{a}+\sqrt{b}$ 与 $\sqrt{a}-\sqrt{b}$ 的积不含根号，它们互为有理化因式。
      - $n$ 是正整数时，$\frac{1}{\sqrt{n+1}+\sqrt{n}}=\sqrt{n+1}-\sqrt{n}$；一串这样的式子相加，中间各项会抵消。
      - 同乘的式子不能为 $0$；新的分母是两项的平方差，它可能是负数。
      - 同乘分母本身不行，因为完全平方的中间项仍带根号。
    example: |-
      化简 $\frac{4}{\sqrt{5}-1}$。
      原式 $=\frac{4(\sqrt{5}+1)}{(\sqrt{5}-1)(\sqrt{5}+1)}$
      $=\frac{4(\sqrt{5}+1)}{5-1}=\sqrt{5}+1$。
    formulas: [conjugate-rationalising-rule]
  - id: mixed-real-number-calculation
    section: 专题
    title: 专题：实数的混合运算
    english: Mixed calculation with real numbers
    aliases: [实数混合运算, 中考计算题, 零次幂负指数绝对值]
    definition: 一个算式里同时有零指数幂、负整数指数幂、绝对值和根式时，先以加号、减号为界分段，把每一段单独化简，再合并。
    figure:
      about: 数轴上根号 3 在 1 的右边，两点间的距离是根号 3 减 1
      draw:
        - numberline 0 3
        - dot (1,0) (1.732,0) accent
        - segment (1,0) (1,0.25) (1.732,0.25) (1.732,0) accent
        - label (1.72,-0.17) "\sqrt{3}"
        - label (1.37,0.45) "|1-\sqrt{3}|=\sqrt{3}-1"
    keyPoints:
      - 识别：几种不同的运算用加减号连成一串，常是试卷的第一道解答题。
      - 道理：加减是最后一级运算，各段互不影响。第一步把每段的结果都写出来，既便于检查，也能得到步骤分。
      - 幂：底数不为 $0$ 时，$a^0=1$，$a^{-n}=\frac{1}{a^n}$。根式：化成最简，并化去分母中的根号。
      - 绝对值：先比大小，再用大的减小的，如图。最后有理数与有理数合并，被开方数相同的根式合并。
      - 易错：负指数不表示负数；$-1^4=-1$，而 $(-1)^4=1$；绝对值前面是减号时，去掉绝对值符号后要先加括号。
    example: |-
      计算：
      （1）$(\pi-3)^0+\left(-\frac{1}{2}\right)^{-2}-\sqrt{12}-|1-\sqrt{3}|$；
      （2）$(\sqrt{2}-1)^2+\frac{4}{\sqrt{2}}-\sqrt[3]{-8}-1^4$。
      解：（1）原式 $=1+4-2\sqrt{3}-(\sqrt{3}-1)$
      $=5-2\sqrt{3}-\sqrt{3}+1$
      $=6-3\sqrt{3}$。
      （2）原式 $=(3-2\sqrt{2})+2\sqrt{2}-(-2)-1$
      $=3+2-1$
      $=4$。
    formulas: [zero-power, negative-power, combining-like-radicals]
formulas:
  - id: square-of-a-radical
    category: algebra
    name: 二次根式的平方
    english: Square of a radical
    aliases: [二次根式的性质, 根号a的平方]
    statement: 一个非负数的算术平方根的平方，等于这个数本身。
    latex: (\sqrt{a})^2=a
    conditions: $a\ge0$。
    variables: { a: 被开方数 }
    check:
      let: { a: 'pick(0, real(0, 1), real(0, 50))' }
  - id: radical-of-a-square
    category: algebra
    name: 平方的算术平方根
    english: Radical of a square
    aliases: [二次根式的性质, 根号下a方]
    statement: 一个数的平方的算术平方根，等于这个数的绝对值。
    latex: \sqrt{a^2}=|a|
    conditions: $a$ 是任意实数。$a\ge0$ 时结果是 $a$，$a<0$ 时结果是 $-a$。
    variables: { a: 被平方的数或式子 }
    check:
      let: { a: 'real(-20, 20)' }
  - id: product-of-radicals
    category: algebra
    name: 二次根式的乘法法则
    english: Product of radicals
    aliases: [积的算术平方根, 根号相乘]
    statement: 两个非负数的算术平方根的积，等于它们的积的算术平方根。
    latex: \sqrt{a}\cdot\sqrt{b}=\sqrt{ab}
    conditions: $a\ge0$，$b\ge0$。从右往左用可以化简二次根式。
    variables: { 'a,b': 两个被开方数 }
    check:
      let: { a: 'real(0, 30)', b: 'real(0, 30)' }
  - id: quotient-of-radicals
    category: algebra
    name: 二次根式的除法法则
    english: Quotient of radicals
    aliases: [商的算术平方根, 根号相除]
    statement: 两个算术平方根的商，等于被开方数的商的算术平方根。
    latex: \frac{\sqrt{a}}{\sqrt{b}}=\sqrt{\frac{a}{b}}
    conditions: $a\ge0$，$b>0$。
    variables: { a: 分子的被开方数, b: 分母的被开方数 }
    check:
      let: { a: 'real(0, 30)', b: 'real(0.1, 30)' }
  - id: rationalising-a-single-radical
    category: algebra
    name: 分母有理化公式
    english: Rationalising a single radical
    aliases: [化去分母中的根号]
    statement: 分子、分母同乘分母中的二次根式，分母就不再含根号。
    latex: \frac{b}{\sqrt{a}}=\frac{b\sqrt{a}}{a}
    conditions: $a>0$。
    variables: { a: 分母的被开方数, b: 分子 }
    check:
      let: { a: 'real(0.1, 30)', b: 'real(-9, 9)' }
  - id: combining-like-radicals
    category: algebra
    name: 二次根式的合并
    english: Combining like radicals
    aliases: [同类二次根式, 二次根式的加减]
    statement: 被开方数相同的二次根式相加，系数相加，根号部分不变。
    latex: m\sqrt{a}+n\sqrt{a}=(m+n)\sqrt{a}
    conditions: $a\ge0$；先化成最简二次根式，再看被开方数是否相同。
    variables: { 'm,n': 根号外的系数，包括符号, a: 相同的被开方数 }
    check:
      let: { m: 'real(-9, 9)', n: 'real(-9, 9)', a: 'real(0, 30)' }
  - id: conjugate-rationalising-rule
    category: algebra
    name: 两项分母的有理化
    english: Rationalising with a conjugate
    aliases: [分母有理化, 有理化因式, 共轭根式]
    tag: extension
    statement: 分母是两个二次根式的和时，分子、分母同乘它们的差。
    latex: \frac{1}{\sqrt{a}+\sqrt{b}}=\frac{\sqrt{a}-\sqrt{b}}{a-b}
    conditions: $a\ge0$，$b\ge0$，且 $a\ne b$。这是拓展内容。
    variables: { 'a,b': 分母中的两个被开方数 }
    check:
      let: { a: 'real(0, 30)', b: 'real(0, 30)' }
      where: abs(a - b) > 0.1
