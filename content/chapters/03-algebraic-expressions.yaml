id: algebraic-expressions
number: 3
grade: 7
term: 1
title: 代数式
english: Algebraic expressions
sections:
  '3.1': 列代数式表示数量关系
  '3.2': 代数式的值
points:
  - id: algebraic-expression-concept
    section: '3.1'
    title: 代数式及其写法
    english: Algebraic expressions and how to write them
    aliases: [用字母表示数, 代数式的书写规范, 代数式的意义]
    definition: 用运算符号把数或表示数的字母连接起来的式子叫作代数式。单独的一个数或一个字母也是代数式。
    keyPoints:
      - 字母和数一样可以参与运算，用它能把一类数量关系一次写清楚。
      - 数与字母相乘，数写在前面，乘号省略或写成“$\cdot$”；$1\times a$ 写成 $a$，$-1\times a$ 写成 $-a$。
      - 除法写成分数形式；带分数与字母相乘，先化成假分数。
      - 表示和或差的式子后面带单位时要加括号，如 $(a+5)$ 元。
      - 代数式不含等号或不等号：$2x+1$ 是代数式，$2x+1=5$ 不是。
    example: |-
      练习本每本 $a$ 元，说出代数式 $20-3a$ 的一种实际意义。
      $3a$ 是买 $3$ 本练习本的钱数。
      $20-3a$ 可以表示付 $20$ 元买 $3$ 本练习本应找回的钱数。
  - id: writing-algebraic-expressions
    section: '3.1'
    title: 列代数式
    english: Writing expressions from words
    aliases: [表示数量关系, 两位数的表示]
    definition: 把问题中用文字叙述的数量关系，用含有数、字母和运算符号的式子表示出来，就是列代数式。
    keyPoints:
      - 抓住“和、差、积、商、倍、多、少”等词确定运算，一般先读到的先算。
      - 实际问题先想基本关系，如路程是速度乘时间，总价是单价乘数量。
      - 十位数字是 $a$、个位数字是 $b$ 的两位数是 $10a+b$，不是 $ab$。
      - 语序不同，式子就不同：“$a$ 与 $b$ 的平方和”是 $a^2+b^2$，“$a$ 与 $b$ 的和的平方”是 $(a+b)^2$。
    example: |-
      一件上衣原价 $x$ 元，先打八折，再减 $15$ 元，用代数式表示现价。
      打八折后是 $0.8x$ 元。
      再减 $15$ 元，现价是 $(0.8x-15)$ 元。
    examExample: |-
      某市出租车的收费标准是：不超过 $3$ km 收 $10$ 元，超过的部分每千米收 $2.4$ 元。
      （1）乘车 $x$ km（$x$ 是大于 $3$ 的整数），用代数式表示车费；
      （2）小林带了 $30$ 元，乘车去 $12$ km 外的车站，钱够不够？
      解：（1）超过 $3$ km 的部分是 $(x-3)$ km。
      这部分收费 $2.4(x-3)$ 元。
      $\therefore$ 车费是 $[10+2.4(x-3)]$ 元。
      （2）当 $x=12$ 时，
      $10+2.4(x-3)=10+2.4\times9=31.6$。
      $\because31.6>30$，
      $\therefore$ 钱不够。
    formulas: [number-from-its-digits]
  - id: inversely-proportional-quantities
    section: '3.1'
    title: 反比例关系
    english: Inversely proportional quantities
    aliases: [成反比例的量, 成反比, 正比例关系, 比例系数]
    definition: 两个相关联的量，一个变化时另一个也随着变化，如果它们的乘积是一个不为 $0$ 的定值，就称它们为成反比例的量，它们的关系叫作反比例关系。
    keyPoints:
      - 用 $x$，$y$ 表示这两个量，反比例关系可以写成 $xy=k$ 或 $y=\frac{k}{x}$，定值 $k$ 叫作比例系数。
      - 路程一定时，速度与时间成反比例；长方形面积一定时，长与宽成反比例。
      - 乘积一定是反比例关系，比值一定是正比例关系。
      - “一个增大，另一个减小”不一定成反比例：一本书已读的页数与未读的页数是和一定，不是积一定。
    example: |-
      把 $120$ 个苹果平均装箱，每箱 $x$ 个，正好装 $y$ 箱。$y$ 与 $x$ 成什么关系？
      苹果总数不变，$xy=120$。
      乘积一定，所以 $y$ 与 $x$ 成反比例关系。
  - id: expressing-patterns
    section: '3.1'
    title: 用代数式表示规律
    english: Expressing patterns
    aliases: [找规律, 第n个, 火柴棒问题]
    definition: 观察一列数或图形中不变的部分和随序号变化的部分，把第 $n$ 个的数量写成含 $n$ 的代数式，就表示出了它们的规律。
    figure: &expressing-patterns
      about: 用火柴棒摆成一排的 1 个、2 个和 3 个正方形
      points: { _A: [0, 0] }
      draw:
        - polygon _A (1,0) (1,1) (0,1)
        - polygon (1.7,0) (3.7,0) (3.7,1) (1.7,1)
        - segment (2.7,0) (2.7,1)
        - polygon (4.4,0) (7.4,0) (7.4,1) (4.4,1)
        - segment (5.4,0) (5.4,1)
        - segment (6.4,0) (6.4,1)
        - label (0.5,-0.45) "4\text{ 根}"
        - label (2.7,-0.45) "7\text{ 根}"
        - label (5.9,-0.45) "10\text{ 根}"
    keyPoints:
      - 把序号与数量对应着列出来，先看相邻两个的差或商是否不变。
      - 第一个是 $a$，以后每次增加 $d$，到第 $n$ 个共增加 $(n-1)$ 次，所以第 $n$ 个是 $a+(n-1)d$。
      - $n$ 是整数时，偶数可以写成 $2n$，奇数可以写成 $2n-1$；正负交替可以借助 $(-1)^n$（$n$ 为正整数）表示。
      - 写出式子后，用前三个逐一核对，防止序号错开一位。
    exampleFigure: *expressing-patterns
    example: |-
      如图，用火柴棒摆一排正方形，摆 $n$ 个需要多少根？
      先放最左边的 $1$ 根，以后每添 $3$ 根就多一个正方形。
      所以摆 $n$ 个正方形需要 $(3n+1)$ 根。
  - id: value-of-an-expression
    section: '3.2'
    title: 代数式的值
    english: The value of an expression
    aliases: [代入求值, 求代数式的值, 用公式计算]
    definition: 用数值代替代数式中的字母，按式子指明的运算算出的结果，叫作代数式的值。
    keyPoints:
      - 先写“当……时”，再代入，最后按运算顺序计算。字母取值不同，代数式的值一般也不同。
      - 用周长、面积、体积、路程等公式计算，就是在求代数式的值。
      - 字母的取值要使式子有意义、符合实际：分母不能是 $0$，人数不能是分数。
      - 代入负数要加括号，分数乘方也要加括号；原来省略的乘号要补上。
    example: |-
      当 $a=-2$，$b=3$ 时，求 $a^2-2ab$ 的值。
      原式 $=(-2)^2-2\times(-2)\times3$
      $=4+12=16$。
    examExample: |-
      如图，一块长方形空地长 $a$ m、宽 $b$ m。以一条宽为直径修一个半圆形水池，其余部分铺草坪。
      （1）用代数式表示草坪的面积；
      （2）当 $a=10$，$b=4$ 时，求草坪的面积（$\pi$ 取 $3.14$）。
      解：（1）半圆的半径是 $\frac{b}{2}$ m，面积是
      $\frac{1}{2}\pi\left(\frac{b}{2}\right)^2=\frac{\pi b^2}{8}$（平方米）。
      $\therefore$ 草坪的面积是 $\left(ab-\frac{\pi b^2}{8}\right)$ 平方米。
      （2）当 $a=10$，$b=4$，$\pi$ 取 $3.14$ 时，
      $10\times4-\frac{3.14\times4^2}{8}$
      $=40-6.28=33.72$。
      答：草坪的面积约是 $33.72$ 平方米。
    examFigure:
      about: 长为 a、宽为 b 的长方形，右端有一个以宽为直径的半圆形水池
      draw:
        - polygon (0,0) (10,0) (9.69,0.02) (9.38,0.1) (9.09,0.22) (8.82,0.38) (8.59,0.59) (8.38,0.82) (8.22,1.09) (8.1,1.38) (8.02,1.69) (8,2) (8.02,2.31) (8.1,2.62) (8.22,2.91) (8.38,3.18) (8.59,3.41) (8.82,3.62) (9.09,3.78) (9.38,3.9) (9.69,3.98) (10,4) (0,4) shaded
        - segment (10,0) (10,4)
        - label (5,-0.5) "a"
        - label (-0.5,2) "b"
        - label (9.05,2) "\text{水池}"
  - id: substituting-a-whole-expression
    section: '3.2'
    title: 整体代入求值
    english: Substituting a whole expression
    aliases: [整体思想, 整体代入法]
    definition: 不求出每个字母的值，而把一个已知值的式子看成整体，代入要求的代数式，这种方法叫作整体代入。
    keyPoints:
      - 比较已知式与所求式中相同字母前的数，找出它们的倍数关系。
      - 把分配律反过来用，凑出已知的整体，如 $3a+3b=3(a+b)$。
      - “$a$，$b$ 互为相反数”给出 $a+b=0$，“$c$，$d$ 互为倒数”给出 $cd=1$。
      - 只替换凑出的整体，整体以外的数保持不变，不能跟着乘倍数。
    example: |-
      已知 $x+2y=4$，求 $3x+6y-5$ 的值。
      $3x+6y-5=3(x+2y)-5$
      $=3\times4-5=7$。
    formulas: [distributive-law]
formulas:
  - id: number-from-its-digits
    category: algebra
    name: 用数位上的数字表示三位数
    english: A number from its digits
    aliases: [数字问题, 两位数, 位值]
    statement: 一个多位数等于各数位上的数字与相应计数单位的积的和。
    latex: N=100a+10b+c
    conditions: $a$ 是 $1$ 到 $9$ 的整数，$b$，$c$ 是 $0$ 到 $9$ 的整数。
    variables: { N: 这个三位数, a: 百位数字, b: 十位数字, c: 个位数字 }
    check:
      let: { N: 'int(100, 999)', a: 'floor(N / 100)', b: 'floor(N / 10) % 10', c: 'N % 10' }
