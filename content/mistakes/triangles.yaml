id: triangles
order: 4
title: 三角形
english: Triangles
items:
  - id: collinear-point-two-positions
    title: 直线上的点与线段中点
    aliases: [线段分类讨论, 双中点]
    problem: 线段 $AB=10$，点 $C$ 在直线 $AB$ 上，$BC=4$，$M$ 是 $AC$ 的中点。求 $AM$。
    wrongWork: $AC=10-4=6$，所以 $AM=3$。
    wrongAnswer: $3$
    errorAnalysis: 顺手把点 $C$ 画在了 $A$，$B$ 之间。题目说的是“在直线 $AB$ 上”，从点 $B$ 向左、向右都能量出长为 $4$ 的线段。
    correctSolution: |-
      点 $C$ 在线段 $AB$ 上时（图中 $C_1$），$AC=10-4=6$，$AM=3$。
      点 $C$ 在 $AB$ 的延长线上时（图中 $C_2$），$AC=10+4=14$，$AM=7$。
    answer: $3$ 或 $7$
    solutionFigure:
      about: 点 C 的两个位置分别在点 B 的左侧和右侧
      points: { A: [0, 0], B: [10, 0], C1: [6, 0], C2: [14, 0] }
      draw: [line A C2, dot A B C1 C2, ticks C1 B 1, ticks B C2 1]
    points: [midpoint-of-segment, copying-and-comparing-segments]
    check:
      let:
        A: '[0, 0]'
        B: '[10, 0]'
      where: shown(1)
      value: 'range(-30, 30).filter(t => shown(4, { C: [t, 0] })).map(t => dist(A, mid(A, [t, 0])))'
  - id: minutes-read-as-decimals
    title: 把度、分化成度
    aliases: [度分秒换算]
    problem: 把 $42^\circ36'$ 化成以度为单位的角。
    wrongWork: $36'$ 就是 $0.36^\circ$，所以结果是 $42.36^\circ$。
    wrongAnswer: $42.36^\circ$
    errorAnalysis: 把度与分的进率当成了 $100$。它们和时、分一样是六十进制，分化成度要除以 $60$。
    correctSolution: |-
      $36\div60=0.6$，所以 $36'$ 是 $0.6^\circ$。
      $42^\circ+0.6^\circ=42.6^\circ$。
    answer: $42.6^\circ$
    points: [degrees-minutes-seconds]
    check: { value: shown(1) }
  - id: hour-hand-also-moves
    title: 钟面上时针与分针的夹角
    aliases: [钟面角]
    problem: 求 $2$ 时 $30$ 分时，钟面上时针与分针所成的角（小于平角）。
    wrongWork: 时针指向 $2$，分针指向 $6$，相隔 $4$ 大格，$4\times30^\circ=120^\circ$。
    wrongAnswer: $120^\circ$
    errorAnalysis: 分针走动时，时针也在走。过了半小时，时针已经在 $2$ 和 $3$ 的正中间。
    correctSolution: |-
      从 $12$ 的位置算起，分针转过 $30\times6^\circ=180^\circ$。
      时针转过 $2.5\times30^\circ=75^\circ$。
      夹角是 $180^\circ-75^\circ=105^\circ$。
    answer: $105^\circ$
    points: [degrees-minutes-seconds]
    check:
      value: angle(polar([0, 0], 1, 360*(60*shown(1) + shown(2))/720), [0, 0], polar([0, 0], 1, 360*shown(2)/60))
  - id: bearing-measured-from-east
    title: 由两个方位角求夹角
    aliases: [方向角]
    problem: 从点 $O$ 看，点 $A$ 在北偏东 $65^\circ$ 方向，点 $B$ 在南偏东 $20^\circ$ 方向。求 $\angle AOB$。
    wrongWork: 两点分别在正东方向的两侧，所以 $\angle AOB=65^\circ+20^\circ=85^\circ$。
    wrongAnswer: $85^\circ$
    errorAnalysis: 把两个角都从正东方向量起了。“北偏东”从正北量起，“南偏东”从正南量起，先说的方向才是基准。
    correctSolution: |-
      $OA$ 与正北方向成 $65^\circ$ 角，$OB$ 与正南方向成 $20^\circ$ 角。
      这两个角与 $\angle AOB$ 拼成一个平角。
      $\angle AOB=180^\circ-65^\circ-20^\circ=95^\circ$。
    answer: $95^\circ$
    solutionFigure:
      about: OA 与正北方向成 65 度角，OB 与正南方向成 20 度角
      points: { O: [0, 0], A: 'polar(O, 3.4, 25)', B: 'polar(O, 3.4, -70)', _N: [0, 2.2], _S: [0, -3.4] }
      draw: [arrow _S _N thin, segment A O B accent, angle A O _N "65^\circ", angle _S O B "20^\circ", 'label (0,2.6) "\text{北}"']
    points: [bearings]
    check:
      value: angle(rotate([0, 1], [0, 0], -shown(3)), [0, 0], rotate([0, -1], [0, 0], shown(5)))
  - id: complement-taken-as-the-angle
    title: 已知余角求补角
    aliases: [互余互补混淆]
    problem: 一个角的余角是 $35^\circ$，求这个角的补角。
    wrongWork: 补角是 $180^\circ-35^\circ=145^\circ$。
    wrongAnswer: $145^\circ$
    errorAnalysis: 把 $35^\circ$ 当成了这个角本身，求出的是“余角的补角”。余角、补角都是相对于某个角说的，要先把这个角求出来。
    correctSolution: |-
      这个角是 $90^\circ-35^\circ=55^\circ$。
      它的补角是 $180^\circ-55^\circ=125^\circ$。
    answer: $125^\circ$
    points: [complementary-and-supplementary]
    check: { value: 'roots(x => 90 - x - shown(1), 0, 90).map(x => 180 - x)' }
  - id: return-tickets-counted-once
    title: 线段的条数与车票的种数
    aliases: [车票问题, 数线段]
    problem: 一条铁路线上共有 $6$ 个车站，任意两站之间都能往返乘车。车票上印有起点站和终点站，共要准备多少种车票？
    wrongWork: 把车站看成直线上的点，线段共有 $5+4+3+2+1=15$ 条，所以有 $15$ 种车票。
    wrongAnswer: $15$ 种
    errorAnalysis: 线段没有方向，车票却有方向，从甲到乙和从乙到甲是两种票。问“几种票价”才是数线段。
    correctSolution: |-
      直线上 $6$ 个点确定 $5+4+3+2+1=15$ 条线段。
      每条线段对应往、返两种车票，共 $15\times2=30$ 种。
    answer: $30$ 种
    points: [rays-and-segments]
    check:
      value: 'pairs(range(1, shown(1)), range(1, shown(1))).filter(([i, j]) => i !== j).length'
  - id: third-ray-inside-or-outside
    title: 没有图时第三条射线的位置
    aliases: [角的分类讨论, 角的和差]
    problem: 在同一平面内，$\angle AOB=80^\circ$，$\angle BOC=30^\circ$，$OM$ 平分 $\angle AOC$。求 $\angle AOM$。
    wrongWork: $\angle AOC=80^\circ+30^\circ=110^\circ$，所以 $\angle AOM=55^\circ$。
    wrongAnswer: $55^\circ$
    errorAnalysis: 题目没有图，只知道 $OC$ 与 $OB$ 的夹角，不知道它在 $OB$ 的哪一侧。错解只画了 $OC$ 在 $\angle AOB$ 外部的情形。
    correctSolution: |-
      ①$OC$ 在 $\angle AOB$ 的外部，$\angle AOC$ 是 $80^\circ+30^\circ=110^\circ$，它的一半是 $55^\circ$。
      ②$OC$ 在 $\angle AOB$ 的内部，$\angle AOC$ 是 $80^\circ-30^\circ=50^\circ$，它的一半是 $25^\circ$。
    answer: $55^\circ$ 或 $25^\circ$
    points: [comparing-and-adding-angles, angle-bisector-definition]
    check:
      let: { O: [0, 0], A: [1, 0], B: 'polar(O, 1, 80)', Cs: '[30, -30].map(t => rotate(B, O, t))', C: 'pick(...Cs)' }
      where: shown(1) && shown(2)
      value: 'Cs.map(P => angle(A, O, P) / 2)'
  - id: point-line-distance-wrong-segment
    title: 哪条线段的长是点到直线的距离
    aliases: [垂线段]
    problem: 如图，$AC\perp BC$，$CD\perp AB$ 于点 $D$，$AC=20$，$BC=15$，$CD=12$，$AD=16$。求点 $A$ 到直线 $CD$ 的距离。
    figure:
      about: 三角形 ABC，AC 垂直于 BC，CD 垂直于 AB
      points: { A: [0, 0], B: [25, 0], C: 'apex(A, B, 20, 15)', D: 'foot(C, A, B)' }
      draw: [polygon A B C, segment C D, right A C B, right C D A]
      facts: [CD=12, AD=16]
    wrongWork: 点 $C$ 在直线 $CD$ 上，那里又有直角，所以距离是 $AC=20$。
    wrongAnswer: $20$
    errorAnalysis: $AC$ 垂直的是 $BC$，不是 $CD$，它的长是点 $A$ 到直线 $BC$ 的距离。要找的线段必须从点 $A$ 出发，并且垂直于指定的那条直线。
    correctSolution: |-
      因为 $CD\perp AB$，所以 $AD$ 是点 $A$ 到直线 $CD$ 的垂线段。
      所求距离是 $AD$ 的长 $16$。
    answer: $16$
    points: [distance-from-point-to-line]
    check:
      where: '[1, 2, 4, 5, 6, 7].every(n => shown(n))'
      value: dist(A, foot(A, C, D))
  - id: alternate-angles-wrong-pair-of-lines
    title: 内错角相等，平行的是哪两条直线
    aliases: [三线八角, 找截线]
    problem: 如图，在四边形 $ABCD$ 中，$\angle1=\angle2$。由此能判定哪两条边平行？
    figure:
      about: 四边形 ABCD 的对角线 AC，角 1 是角 DAC，角 2 是角 ACB
      points: { A: [1, 3], B: [0, 0], C: [5, 0], D: [5.6, 3] }
      draw: [polygon A B C D, segment A C, angle C A D "1", angle A C B "2"]
    wrongWork: $\angle1$ 和 $\angle2$ 是内错角，所以 $AB\parallel CD$。
    wrongAnswer: $AB\parallel CD$
    errorAnalysis: 没有看这两个角是由哪些直线组成的。$AB$，$CD$ 根本不是它们的边，这两个角相等与 $AB$，$CD$ 的方向无关。
    correctSolution: |-
      $\angle1$ 的两边是 $AD$，$AC$，$\angle2$ 的两边是 $CB$，$CA$。
      公共的直线 $AC$ 是截线，被截的是 $AD$ 和 $BC$。
      内错角相等，所以 $AD\parallel BC$。
    answer: $AD\parallel BC$
    points: [tests-for-parallel-lines, angles-on-a-transversal]
  - id: co-interior-angles-taken-equal
    title: 平行线被截得的两个角
    aliases: [同旁内角]
    problem: 如图，$AB\parallel CD$，$\angle BAC=(3x+20)^\circ$，$\angle ACD=(5x-40)^\circ$。求 $x$。
    figure:
      about: 平行线 AB、CD 被 AC 所截，角 BAC 和角 ACD 在截线的同侧
      points: { C: [0, 0], D: [5, 0], A: 'polar(C, 2.6, 85)', B: 'shift(A, C, D)' }
      draw: [segment B A C D, angle C A B, angle D C A 2]
    wrongWork: 两直线平行，所以 $3x+20=5x-40$，$x=30$。
    wrongAnswer: $x=30$
    errorAnalysis: 一见平行就写角相等。这两个角都在两条平行线之间，又在截线 $AC$ 的同侧，是同旁内角，它们的关系是互补。
    correctSolution: |-
      两直线平行，同旁内角互补。
      $(3x+20)+(5x-40)=180$。
      $8x=200$，$x=25$。
    answer: $x=25$
    points: [properties-of-parallel-lines]
    check:
      where: shown(1)
      value: 'range(9, 43).filter(x => (P => shown(3, { x, A: P }) && shown(2, { x, A: P, B: shift(P, C, D) }))(polar(C, 1, 5*x - 40)))'
  - id: angles-with-parallel-arms
    title: 两边分别平行的两个角
    problem: 一个角是 $50^\circ$，另一个角的两边与它的两边分别平行。求另一个角。
    wrongWork: 两次用同位角相等，得另一个角也是 $50^\circ$。
    wrongAnswer: $50^\circ$
    errorAnalysis: 只画了两组边方向都相同的图。平行并没有规定射线的方向，把其中一条边反向，仍然满足条件，得到的却是邻补角。
    correctSolution: |-
      过另一个角的顶点画两条直线，分别平行于已知角的两边。
      这两条直线相交成的四个角都满足条件。
      其中两个等于 $50^\circ$，另两个等于 $180^\circ-50^\circ=130^\circ$。
    answer: $50^\circ$ 或 $130^\circ$
    solutionFigure:
      about: 左边是 50 度的角，右边两条与它的边平行的直线相交成 50 度和 130 度的角
      points: { _O: [0, 0], _A: [2.5, 0], _B: 'polar(_O, 3, 50)', _P: [5.5, 0.8], _Q: [8, 0.8], _R: 'polar(_P, 2.4, 50)', _S: [3.3, 0.8], _T: 'polar(_P, 1.2, 230)' }
      draw: [segment _A _O _B, segment _S _Q accent, segment _T _R accent, angle _A _O _B "50^\circ", angle _Q _P _R "50^\circ", angle _R _P _S "130^\circ"]
    points: [properties-of-parallel-lines, adjacent-supplementary-angles]
    check: { value: '[1, -1].map(s => angle([s, 0], [0, 0], polar([0, 0], 1, shown(1))))' }
  - id: outward-bend-wrong-model
    title: 平行线之间的拐角
    aliases: [铅笔模型, 猪蹄模型]
    problem: 如图，$AB\parallel CD$，$\angle B=130^\circ$，$\angle D=150^\circ$。求 $\angle BED$。
    figure:
      about: AB 平行于 CD，折线 BED 向外凸
      points: { E: [0, 0], B: 'polar(E, 2.2, 130)', D: 'polar(E, 2.6, 210)', A: '[-5.5, B[1]]', C: '[-5.5, D[1]]' }
      draw: [segment A B E D C, angle A B E "130^\circ", angle E D C "150^\circ"]
    wrongWork: 拐角等于两侧的角的和，$\angle BED=130^\circ+150^\circ=280^\circ$。
    wrongAnswer: $280^\circ$
    errorAnalysis: 套用了拐点向内凹时的结论。这里拐点向外凸，过拐点作平行线后出现的是同旁内角。算出的角比平角还大，就该回头检查。
    correctSolution: |-
      过点 $E$ 作 $EF\parallel AB$，因为 $AB\parallel CD$，所以 $EF\parallel CD$。
      由同旁内角互补，$\angle BEF=180^\circ-130^\circ=50^\circ$。
      同理，$\angle DEF=180^\circ-150^\circ=30^\circ$。
      $\angle BED=50^\circ+30^\circ=80^\circ$。
    answer: $80^\circ$
    solutionFigure:
      about: 过拐点 E 作 EF 平行于 AB，把角 BED 分成两部分
      points: { E: [0, 0], B: 'polar(E, 2.2, 130)', D: 'polar(E, 2.6, 210)', A: '[-5.5, B[1]]', C: '[-5.5, D[1]]', F: [-4.5, 0] }
      draw: [segment A B E D C, segment E F dashed, angle A B E "130^\circ", angle E D C "150^\circ"]
    points: [bend-between-parallels]
    check:
      where: 'shown(1) && shown(2, { B: angle(A, B, E) }) && shown(3, { D: angle(C, D, E) })'
      value: angle(B, E, D)
  - id: third-side-includes-endpoints
    title: 第三边能取几个整数值
    aliases: [三边关系]
    problem: 三角形的两边长为 $4$ 和 $7$，第三边的长是整数。第三边的长有几种可能？
    wrongWork: 第三边最小是 $7-4=3$，最大是 $7+4=11$，从 $3$ 到 $11$ 共 $9$ 种。
    wrongAnswer: $9$ 种
    errorAnalysis: 三边关系是“大于”和“小于”，不含等于。第三边是 $3$ 或 $11$ 时，三条线段叠在一条直线上，围不成三角形。
    correctSolution: |-
      设第三边长为 $x$，则 $7-4<x<7+4$，即 $3<x<11$。
      整数 $x$ 可以是 $4$，$5$，$6$，$7$，$8$，$9$，$10$，共 $7$ 种。
    answer: $7$ 种
    points: [triangle-side-relations]
    check: { value: 'range(1, 30).filter(x => 2*max(x, shown(1), shown(2)) < x + shown(1) + shown(2)).length' }
  - id: altitude-outside-triangle-angle
    title: 由高与两边的夹角求内角
    aliases: [高在三角形外]
    problem: $AD$ 是 $\triangle ABC$ 的高，$\angle BAD=60^\circ$，$\angle CAD=20^\circ$。求 $\angle BAC$。
    wrongWork: $\angle BAC=60^\circ+20^\circ=80^\circ$。
    wrongAnswer: $80^\circ$
    errorAnalysis: 默认高在三角形的内部。$\angle ACB$ 是钝角时，垂足落在 $BC$ 的延长线上，所求的角是两个已知角的差。
    correctSolution: |-
      $B$，$C$ 在高的两侧时（图中 $C_1$），$\angle BAC=60^\circ+20^\circ=80^\circ$。
      $B$，$C$ 在高的同侧时（图中 $C_2$），$\angle BAC=60^\circ-20^\circ=40^\circ$。
    answer: $80^\circ$ 或 $40^\circ$
    solutionFigure:
      about: 点 C 可以在高 AD 的右侧，也可以与 B 同在左侧
      points: { D: [0, 0], A: [0, 3], B: '[-3*tan(60), 0]', C1: '[3*tan(20), 0]', C2: '[-3*tan(20), 0]' }
      draw: [polygon A B C1, segment A C2 accent, segment A D dashed, right A D C1]
    points: [triangle-altitude]
    check:
      let:
        A: '[0, 1]'
        D: '[0, 0]'
        B: '[-tan(60), 0]'
      where: shown(3)
      value: range(-89, 89).map(t => [tan(t), 0]).filter(C => shown(4, { C })).map(C => angle(B, A, C))
  - id: centroid-taken-as-midpoint
    title: 重心在中线上的位置
    problem: 如图，$\triangle ABC$ 的中线 $AD$，$BE$ 相交于点 $G$，$AD=12$。求 $AG$。
    figure:
      about: 三角形 ABC 的中线 AD、BE 相交于点 G
      points: { B: [-9, 0], C: [9, 0], D: 'mid(B, C)', A: 'polar(D, 12, 105)', E: 'mid(A, C)', G: 'meet(A, D, B, E)' }
      draw: [polygon A B C, segment A D, segment B E, ticks B D 1, ticks D C 1, ticks A E 2, ticks E C 2]
    wrongWork: 两条中线互相平分，所以 $AG=\frac{1}{2}AD=6$。
    wrongAnswer: $6$
    errorAnalysis: 中线平分的是三角形的边，并不平分另一条中线。两条中线的交点是重心，它离顶点较远，离对边中点较近。
    correctSolution: |-
      点 $G$ 是重心，三条中线把三角形分成面积相等的六份。
      $\triangle ABG$ 占两份，$\triangle BDG$ 占一份，它们同高，所以 $AG=2GD$。
      $AG=\frac{2}{3}\times12=8$。
    answer: $8$
    points: [triangle-centroid, triangle-median]
    check:
      where: shown(5)
      value: dist(A, G)
  - id: angle-multiples-read-as-ratio
    title: 由内角的倍数关系求最大角
    aliases: [三角形内角和]
    problem: 三角形的三个内角 $\alpha$，$\beta$，$\gamma$ 满足 $\alpha=2\beta=6\gamma$。求最大的内角。
    wrongWork: 三个角的比是 $1:2:6$，最大角是 $180^\circ\times\frac{6}{9}=120^\circ$。
    wrongAnswer: $120^\circ$
    errorAnalysis: 把连等式中的系数当成了角的比。$\gamma$ 要乘 $6$ 才等于 $\alpha$，说明系数越大的角反而越小。
    correctSolution: |-
      设 $\gamma=x$，则 $\alpha=6x$，$\beta=3x$。
      $6x+3x+x=180^\circ$，得 $x=18^\circ$。
      最大角 $\alpha=6\times18^\circ=108^\circ$。
    answer: $108^\circ$
    points: [triangle-interior-angle-sum]
    check:
      value: 'pairs(range(1, 60), range(1, 30)).map(([beta, gamma]) => ({ alpha: 180 - beta - gamma, beta, gamma })).filter(p => shown(4, p)).map(p => max(p.alpha, p.beta, p.gamma))'
  - id: exterior-angle-with-adjacent-interior
    title: 外角等于哪两个内角的和
    aliases: [外角定理]
    problem: 如图，点 $D$ 在 $BC$ 的延长线上，$\angle A=45^\circ$，$\angle ACB=75^\circ$。求 $\angle ACD$。
    figure:
      about: 三角形 ABC，延长 BC 到 D
      points: { B: [0, 0], C: [3.4, 0], A: 'meet(B, polar(B, 1, 60), C, polar(C, 1, 105))', D: [6, 0] }
      draw: [polygon A B C, segment C D, angle B A C "45^\circ", angle A C B "75^\circ"]
    wrongWork: 外角等于两个内角的和，$\angle ACD=45^\circ+75^\circ=120^\circ$。
    wrongAnswer: $120^\circ$
    errorAnalysis: 漏掉了“不相邻”三个字。$\angle ACB$ 与 $\angle ACD$ 相邻，它们互补；应该相加的是 $\angle A$ 和 $\angle B$。
    correctSolution: |-
      $\angle B=180^\circ-45^\circ-75^\circ=60^\circ$。
      $\angle ACD=\angle A+\angle B=105^\circ$。
      用邻补角检验：$105^\circ+75^\circ=180^\circ$。
    answer: $105^\circ$
    points: [triangle-exterior-angle]
    check:
      where: 'shown(3, { A: angle(B, A, C) }) && shown(4)'
      value: angle(A, C, D)
  - id: median-splits-perimeter-untested
    title: 腰上的中线把周长分成两部分
    aliases: [中线分周长, 三边关系检验]
    problem: 等腰三角形一腰上的中线把它的周长分成 $9$ 和 $21$ 两部分，求腰长。
    wrongWork: 设腰长为 $2x$。由 $3x=9$ 得腰长为 $6$；由 $3x=21$ 得腰长为 $14$。
    wrongAnswer: $6$ 或 $14$
    errorAnalysis: 分两种情况是对的，但每种情况还要求出底边，检验能否组成三角形。腰长为 $6$ 时底边是 $18$，两腰的和比底边还短。
    correctSolution: |-
      设腰长为 $2x$，底边长为 $y$，两部分的长是 $3x$ 和 $x+y$。
      ①前一部分是 $9$：腰长为 $6$，底边为 $21-3=18$。因为 $6+6<18$，舍去。
      ②前一部分是 $21$：腰长为 $14$，底边为 $9-7=2$。因为 $14+2>14$，能组成三角形。
    answer: $14$
    points: [triangle-side-relations, triangle-median]
    check:
      value: '[[shown(1), shown(2)], [shown(2), shown(1)]].map(([p, q]) => [2 * p / 3, q - p / 3]).filter(([leg, base]) => base > 0 && 2 * leg > base).map(([leg]) => leg)'
  - id: exterior-bisectors-wrong-formula
    title: 两条外角平分线的夹角
    aliases: [双角平分线, 外角平分线]
    problem: 如图，$\angle A=56^\circ$，$\triangle ABC$ 在顶点 $B$，$C$ 处的两个外角的平分线相交于点 $P$。求 $\angle P$。
    figure:
      about: 三角形 ABC 在 B、C 处的外角的平分线相交于下方的点 P
      points: { B: [0, 0], C: [5, 0], A: 'meet(B, polar(B, 1, 68), C, polar(C, 1, 124))', _I: 'incentre(A, B, C)', P: 'meet(B, rotate(_I, B, 90), C, rotate(_I, C, 90))', _E: 'along(A, B, 1.5)', _F: 'along(A, C, 1.5)' }
      draw: [segment _E A _F, segment B C, segment B P C accent, angle B A C "56^\circ"]
    wrongWork: 套用角平分线夹角的结论，$\angle P=90^\circ+\frac{1}{2}\times56^\circ=118^\circ$。
    wrongAnswer: $118^\circ$
    errorAnalysis: 这个结论只适用于两条内角平分线。这里平分的是外角，应当重新从两个外角的和算起。
    correctSolution: |-
      $\because\angle ABC+\angle ACB=180^\circ-56^\circ=124^\circ$，
      $\therefore$ 两个外角的和是 $360^\circ-124^\circ=236^\circ$。
      $\therefore\angle PBC+\angle PCB=\frac{1}{2}\times236^\circ=118^\circ$。
      $\therefore\angle P=180^\circ-118^\circ=62^\circ$。
    answer: $62^\circ$
    points: [method-two-bisectors, triangle-exterior-angle]
    check:
      value: 'angle(B, P, C)'
  - id: congruence-letters-out-of-order
    title: 全等式中的对应边
    aliases: [对应顶点]
    problem: 如图，$\triangle ABC\cong\triangle EFD$，$AB=5$，$BC=7$，$AC=4$。求 $DE$。
    figure:
      about: 两个全等的三角形 ABC 和 EFD，摆放的方向不同
      points: { B: [0, 0], C: [7, 0], A: 'apex(B, C, 5, 4)', D: [9, 0], F: [16, 0], E: 'apex(D, F, 4, 5)' }
      draw: [polygon A B C, polygon D E F]
      facts: [\triangle ABC\cong\triangle EFD]
    wrongWork: 全等三角形的对应边相等，所以 $DE=AB=5$。
    wrongAnswer: $5$
    errorAnalysis: 习惯性地按字母表的顺序让 $A$，$B$ 对应 $D$，$E$。对应关系要看字母在全等式中的位置，也不能只看图上的左右。
    correctSolution: |-
      由全等式，$A$，$B$，$C$ 依次对应 $E$，$F$，$D$。
      所以 $DE$ 的对应边是 $CA$，$DE=CA=4$。
    answer: $4$
    points: [congruent-figures, properties-of-congruent-triangles]
    check:
      where: '[1, 2, 3, 4].every(n => shown(n))'
      value: dist(D, E)
  - id: side-side-angle-used-as-sas
    title: 两边一角相等就全等吗
    aliases: [SSA, 边边角]
    problem: 在 $\triangle ABC$ 和 $\triangle ABD$ 中，$AB$ 是公共边，$AC=AD$，$\angle ABC=\angle ABD$。这两个三角形一定全等吗？
    wrongWork: 有两组边和一组角分别相等，由 SAS 知两个三角形全等。
    wrongAnswer: 一定全等
    errorAnalysis: 只数了条件的个数，没有看位置。$AB$ 与 $AC$ 的夹角是 $\angle BAC$，而已知的 $\angle ABC$ 是 $AC$ 的对角，这是“边边角”。
    correctSolution: |-
      已知的角不是两边的夹角，不能用 SAS。
      如图，以 $A$ 为圆心画弧，与 $\angle B$ 的另一边交于 $C$，$D$ 两点。
      这时三个条件都满足，但 $BC\ne BD$，两个三角形不全等。
    answer: 不一定全等
    solutionFigure:
      about: 点 C、D 在同一条射线上，AC 等于 AD，三角形 ABC 与 ABD 不全等
      points: { B: [0, 0], A: [4.5, 3], C: [3, 0], D: [6, 0] }
      draw: [polygon A B D, segment A C accent, ticks A C 1, ticks A D 1, angle D B A, arc A C D dashed thin]
    points: [congruence-by-sas, choosing-a-congruence-test]
  - id: part-of-side-used-in-congruence
    title: 底边部分重叠的两个三角形全等
    aliases: [SSS, 等量加等量]
    problem: 如图，点 $B$，$E$，$C$，$F$ 在同一条直线上，$AB=DE$，$AC=DF$，$BE=CF$。求证：$\triangle ABC\cong\triangle DEF$。
    figure:
      about: 三角形 ABC 和 DEF 的底边在同一条直线上，并且部分重叠
      points: { B: [0, 0], E: [2, 0], C: [4.5, 0], F: [6.5, 0], A: [1.3, 3], D: [3.3, 3] }
      draw: [polygon A B C, polygon D E F, ticks B E 1, ticks C F 1]
    wrongWork: 因为 $AB=DE$，$AC=DF$，$BE=CF$，所以两个三角形全等（SSS）。
    wrongAnswer: 直接用 $BE=CF$ 作为第三组边
    errorAnalysis: 题目恰好给了三个等式，就照抄成了三个条件。$BE$，$CF$ 只是边的一部分，两个三角形的第三组边是 $BC$ 和 $EF$。
    correctSolution: |-
      $\because BE=CF$，
      $\therefore BE+EC=CF+EC$，即 $BC=EF$。
      在 $\triangle ABC$ 和 $\triangle DEF$ 中，
      $\begin{cases}AB=DE\\AC=DF\\BC=EF\end{cases}$
      $\therefore\triangle ABC\cong\triangle DEF$（SSS）。
    answer: 先证 $BC=EF$，再用 SSS
    points: [congruence-by-sss]
  - id: doubled-median-not-halved
    title: 中线长的取值范围
    aliases: [倍长中线]
    problem: 在 $\triangle ABC$ 中，$AB=8$，$AC=6$，中线 $AD$ 的长为 $x$。求 $x$ 的取值范围。
    wrongWork: 由三边关系，$8-6<x<8+6$，即 $2<x<14$。
    wrongAnswer: $2<x<14$
    errorAnalysis: $AB$，$AC$，$AD$ 不是同一个三角形的三条边，不能直接用三边关系。与长为 $8$，$6$ 的线段围成三角形的，是中线的 $2$ 倍。
    correctSolution: |-
      延长 $AD$ 到点 $E$，使 $DE=AD$，连接 $BE$。
      在 $\triangle EDB$ 和 $\triangle ADC$ 中，
      $\begin{cases}DE=DA\\\angle EDB=\angle ADC\\DB=DC\end{cases}$
      $\therefore\triangle EDB\cong\triangle ADC$（SAS）。
      $\therefore BE=AC=6$。
      在 $\triangle ABE$ 中，由三边关系，$8-6<2x<8+6$。
      $\therefore1<x<7$。
    answer: $1<x<7$
    solutionFigure:
      about: 中线 AD 延长一倍到 E，连接 BE
      points: { B: [0, 0], C: [11.5, 0], A: 'apex(B, C, 8, 6)', D: 'mid(B, C)', E: 'along(A, D, 2)' }
      draw: [polygon A B C, segment A D, segment D E B dashed, length A B "8", length A C "6"]
    points: [choosing-a-congruence-test, method-doubling-a-median, triangle-side-relations]
    check:
      let:
        A: '[0, 0]'
        B: '[8, 0]'
        C: '[6, 0]'
      where: shown(2) && shown(3)
      solves: x > dist(A, mid(B, rotate(C, A, 180))) && x < dist(A, mid(B, C))
      for: x
  - id: slant-segment-taken-as-distance
    title: 角平分线上的点到边的距离
    aliases: [角平分线的性质]
    problem: 如图，$\angle C=90^\circ$，$AD$ 平分 $\angle BAC$，$BC=16$，$BD=10$。求点 $D$ 到 $AB$ 的距离。
    figure:
      about: 直角三角形 ABC，角平分线 AD 交 BC 于 D
      points: { C: [0, 0], B: [16, 0], A: [0, 12], D: 'meet(A, incentre(A, B, C), B, C)' }
      draw: [polygon A B C, segment A D, right A C B, length D B "10"]
      facts: [BD=10]
    wrongWork: 角的平分线上的点到两边的距离相等，所以点 $D$ 到 $AB$ 的距离是 $DB=10$。
    wrongAnswer: $10$
    errorAnalysis: 把连到边上的斜线段当成了距离。$DB$ 不垂直于 $AB$；与所求距离相等的，是点 $D$ 到另一边 $AC$ 的垂线段 $DC$。
    correctSolution: |-
      $DC=16-10=6$，且 $DC\perp AC$。
      点 $D$ 在 $\angle BAC$ 的平分线上，它到 $AB$ 的距离等于 $DC$，是 $6$。
    answer: $6$
    points: [angle-bisector-property]
    check:
      where: 'shown(1, { C: angle(A, C, B) }) && shown(4) && shown(5)'
      value: dist(D, foot(D, A, B))
  - id: equidistant-from-three-lines
    title: 到三条公路距离相等的地点
    aliases: [加油站选址, 旁心]
    problem: 三条笔直的公路两两相交，围成一个三角形。要建一个到三条公路距离都相等的加油站，可选的地点有几处？
    wrongWork: 三角形的三条角平分线只有一个交点，所以只有 $1$ 处。
    wrongAnswer: $1$ 处
    errorAnalysis: 公路是直线，题目也没有要求建在三角形内。到两条相交直线距离相等的点，既可以在内角的平分线上，也可以在外角的平分线上。
    correctSolution: |-
      在三角形内部，三条角平分线的交点符合要求，有 $1$ 处。
      在每条边的外侧，两个外角的平分线的交点也到三条直线等距，有 $3$ 处。
      共有 $1+3=4$（处）。
    answer: $4$ 处
    solutionFigure:
      about: 三条直线围成三角形，内部一个点和外部三个点到三条直线的距离相等
      points: { _A: [0, 3], _B: [0, 0], _C: [4, 0], P1: [1, 1], P2: [6, 6], P3: [-2, 2], P4: [3, -3] }
      draw: ['segment (-3.5,0) (7.5,0)', 'segment (0,-4) (0,7)', 'segment (-3.2,5.4) (7.2,-2.4)', polygon P2 P3 P4 dashed thin, dot P1 P2 P3 P4 accent]
    points: [angle-bisector-converse]
    check: { value: 'pairs(range(-20, 20), range(-20, 20)).filter(P => abs(P[0]) === abs(P[1]) && near(abs(P[0]), dist(P, foot(P, [0, 3], [4, 0])))).length' }
  - id: asa-wrong-corresponding-side
    title: 用角边角测河宽时的对应边
    aliases: [ASA, 角边角, 测河宽]
    problem: 如图，要测河宽 $AB$，沿河岸取点 $C$，$D$，使 $BC=CD=24\,\text{m}$，再沿 $DE$ 走到与 $A$，$C$ 共线的点 $E$。已知 $AB\perp BD$，$DE\perp BD$，$DE=18\,\text{m}$，$CE=30\,\text{m}$。求河宽。
    figure:
      about: AB、DE 在 BD 的两侧并且都垂直于 BD，AE 经过 BD 的中点 C
      points: { B: [0, 0], C: [24, 0], D: [48, 0], A: [0, 18], E: 'meet(A, C, D, [48, 1])' }
      draw: [segment A B accent, segment B D E, segment A E dashed, right A B C, right C D E, ticks B C 1, ticks C D 1]
    wrongWork: 由 ASA 得 $\triangle ABC\cong\triangle CDE$，所以 $AB=CD=24\,\text{m}$。
    wrongAnswer: $24\,\text{m}$
    errorAnalysis: 判定方法对，对应顶点却写错了。对顶角的顶点 $C$ 应当与自己对应，$A$ 与 $E$ 对应。相等的角所对的边才是对应边。
    correctSolution: |-
      在 $\triangle ABC$ 和 $\triangle EDC$ 中，
      $\begin{cases}\angle ABC=\angle EDC\\BC=DC\\\angle ACB=\angle ECD\end{cases}$
      $\therefore\triangle ABC\cong\triangle EDC$（ASA）。
      $\therefore AB=ED=18$，河宽 $18\,\text{m}$。
    answer: $18\,\text{m}$
    points: [congruence-by-asa]
    check:
      where: shown(4) && shown(9) && shown(10) && shown(11) && shown(12)
      value: 'dist(A, B)'
  - id: asa-glass-piece
    title: 带哪块碎玻璃去配
    aliases: [ASA, 角边角, 配玻璃]
    problem: 如图，一块三角形玻璃碎成甲、乙、丙三块。只带一块去配同样的玻璃，应带哪一块？
    figure:
      about: 三角形被两条裂缝分成三块：甲含左下角，乙在中间，丙含右边完整的一条边和它两端的角
      points: { _A: [0, 0], _B: [8, 0], _C: [7.2, 4], _P: 'along(_A, _C, 0.36)', _Q: 'along(_A, _C, 0.86)' }
      draw:
        - polygon _A _B _C
        - segment _P (2.9,0.8) (2.4,0.4) (2.7,0)
        - segment _Q (6.5,2.3) (6.1,1.2) (6.6,0)
        - label (1.8,0.45) "\text{甲}"
        - label (4.6,1.2) "\text{乙}"
        - label (7.05,1.2) "\text{丙}"
    wrongWork: 乙最大，还保留着原来两条边的一部分，所以带乙。
    wrongAnswer: 乙
    errorAnalysis: 能不能配，要看保留的条件能否确定三角形，与碎片大小无关。把乙的两条边延长只能得到一个角，第三条边的位置无法确定。
    correctSolution: |-
      甲和乙都只能确定原三角形的一个角。
      丙保留了两个角和它们的夹边。
      把丙的两条断边延长到相交，所得三角形与原三角形全等（ASA）。
    answer: 丙
    points: [congruence-by-asa]
  - id: aas-sides-not-corresponding
    title: 两角一边相等就全等吗
    aliases: [AAS, 角角边, 对应边]
    problem: 如图，$\angle ACB=90^\circ$，$CD\perp AB$，$\angle A=35^\circ$。$\triangle ACD$ 与 $\triangle CBD$ 全等吗？
    figure:
      about: 直角三角形 ABC 中，CD 是斜边上的高，角 A 是 35 度
      points: { A: [0, 0], B: [6, 0], C: 'foot(B, A, polar(A, 1, 35))', D: 'foot(C, A, B)' }
      draw: [polygon A B C, segment C D accent, right A C B, right C D A, angle C A B "35^\circ"]
    wrongWork: $\angle A=\angle BCD$，$\angle ADC=\angle CDB$，又有公共边 $CD$，由 AAS，两个三角形全等。
    wrongAnswer: 全等
    errorAnalysis: AAS 要求相等的边是一组等角的对边。$CD$ 在 $\triangle ACD$ 中对着 $35^\circ$ 的角，在 $\triangle CBD$ 中却对着 $55^\circ$ 的角，它不是对应边。
    correctSolution: |-
      两个三角形的内角都是 $35^\circ$，$55^\circ$，$90^\circ$。
      如果全等，直角所对的边应当相等，即 $AC$ 与 $CB$ 相等。
      这样由 HL 又会得到 $\angle A$ 与 $\angle B$ 相等。
      但 $\angle A=35^\circ$，$\angle B=55^\circ$，所以两个三角形不全等。
    answer: 不全等
    points: [congruence-by-aas]
    check:
      where: shown(1) && shown(2)
      value: 'near(dist(A, C), dist(C, B)) ? ''全等'' : ''不全等'''
  - id: aas-perpendiculars-on-both-sides
    title: 直线穿过直角内部时的一线三垂直
    aliases: [AAS, 三垂直, K字型全等]
    problem: 如图，$\angle ACB=90^\circ$，$CA=CB$，直线 $CE$ 经过 $\angle ACB$ 的内部，$AD\perp CE$ 于点 $D$，$BE\perp CE$ 于点 $E$，$AD=7$，$BE=3$。求 $DE$。
    figure:
      about: 等腰直角三角形 ABC，过 C 的直线穿过它的内部，AD、BE 都垂直于这条直线
      points: { C: [0, 0], A: '[0, sqrt(58)]', B: '[sqrt(58), 0]', E: 'polar(C, 7, atan(3/7))', D: 'foot(A, C, E)' }
      draw: [polygon A B C, ray C E, segment A D accent, segment B E accent, right A D E, right B E C]
    wrongWork: 由一线三垂直的结论，$DE=AD+BE=10$。
    wrongAnswer: $10$
    errorAnalysis: 两个三角形仍然全等，但 $A$，$B$ 在直线的两侧，两个垂足落在点 $C$ 的同一侧。$DE$ 是两段的差，不能照搬“和”的结论。
    correctSolution: |-
      $\because\angle CAD$ 和 $\angle BCE$ 都与 $\angle ACD$ 互余，$\therefore\angle CAD=\angle BCE$。
      在 $\triangle ADC$ 和 $\triangle CEB$ 中，
      $\begin{cases}\angle ADC=\angle CEB\\\angle CAD=\angle BCE\\AC=CB\end{cases}$
      $\therefore\triangle ADC\cong\triangle CEB$（AAS）。
      $\therefore CE=AD=7$，$CD=BE=3$。
      $\therefore DE=CE-CD=4$。
    answer: $4$
    points: [congruence-by-aas, method-three-equal-angles-congruent]
    check:
      where: shown(1) && shown(2) && shown(5) && shown(7) && shown(9) && shown(10)
      value: 'dist(D, E)'
  - id: hl-leg-matched-with-hypotenuse
    title: 两边分别相等的直角三角形
    aliases: [HL, 斜边直角边]
    problem: 两个直角三角形都有长为 $3$ 和 $5$ 的两条边，它们一定全等吗？
    wrongWork: 直角三角形有两条边分别相等，不是 SAS 就是 HL，所以一定全等。
    wrongAnswer: 一定全等
    errorAnalysis: HL 要求斜边与斜边相等、直角边与直角边相等。长为 $5$ 的边在一个三角形中可以是直角边，在另一个中可以是斜边，这时两种判定都用不上。
    correctSolution: |-
      如图，左边的三角形以 $3$ 和 $5$ 为直角边，斜边比 $5$ 长。
      右边的三角形以 $3$ 为直角边、$5$ 为斜边。
      它们的斜边不相等，所以不全等。
    solutionFigure:
      about: 左边直角三角形的直角边是 3 和 5，右边直角三角形的一条直角边是 3，斜边是 5
      points: { _A: [0, 3], _B: [0, 0], _C: [5, 0], _D: [6.6, 3], _E: [6.6, 0], _F: [10.6, 0] }
      draw: [polygon _A _B _C, polygon _D _E _F, right _A _B _C, right _D _E _F, length _A _B "3", length _B _C "5", length _D _E "3", length _D _F "5"]
    answer: 不一定全等
    points: [congruence-by-hl]
    check:
      value: 'near(sqrt(shown(1) ** 2 + shown(2) ** 2), max(shown(1), shown(2))) ? ''一定'' : ''不一定'''
  - id: hl-two-correspondences
    title: 斜边相等时直角边的两种对应
    aliases: [HL, 全等分类讨论]
    problem: 如图，$\angle C=90^\circ$，$AC=9$，$BC=4$，射线 $AM\perp AC$。点 $P$ 在射线 $AC$ 上，点 $Q$ 在射线 $AM$ 上，$PQ=AB$。以 $A$，$P$，$Q$ 为顶点的三角形与 $\triangle ABC$ 全等时，求 $AP$。
    figure:
      about: 直角三角形 ABC，射线 AM 垂直于 AC，P 在 AC 上，Q 在 AM 上
      points: { A: [0, 0], C: [9, 0], B: [9, 4], M: [0, 11], P: [4, 0], Q: [0, 9] }
      draw: [polygon A B C, segment A M, segment P Q accent, right A C B, right M A C]
    wrongWork: 斜边相等，由 HL，只要 $AP=BC$，所以 $AP=4$。
    wrongAnswer: $4$
    errorAnalysis: 题目没有用“$\cong$”指明对应顶点。斜边已经对应，$AP$ 却可以对应两条直角边中的任何一条，图中只画出了一种。
    correctSolution: |-
      两个三角形都是直角三角形，斜边 $PQ=AB$。
      ①$AP$ 与 $CB$ 对应时，由 HL 得全等，$AP$ 的长是 $4$。
      ②$AP$ 与 $CA$ 对应时，由 HL 得全等，$AP$ 的长是 $9$，点 $P$ 与 $C$ 重合。
    answer: $4$ 或 $9$
    points: [congruence-by-hl]
    check:
      where: shown(2) && shown(3) && shown(4) && shown(9)
      value: 'range(1, 9).filter(x => near(x * sqrt(dist(A, B) ** 2 - x * x) / 2, area(A, B, C)))'
  - id: congruent-moving-points-one-speed
    title: 动点使两个三角形全等时的速度
    aliases: [全等动点, 全等分类讨论]
    problem: 如图，$AB=12$，$AC=9$，$CA\perp AB$，射线 $BD\perp AB$。点 $P$ 从 $A$ 向 $B$ 运动，每秒 $2$ 个单位；点 $Q$ 同时从 $B$ 沿射线 $BD$ 匀速运动。某一时刻 $\triangle ACP$ 与 $\triangle BPQ$ 全等，求点 $Q$ 每秒运动多少个单位。
    figure:
      about: CA 和射线 BD 在 AB 的同侧并且都垂直于 AB，P 在 AB 上，Q 在 BD 上
      points: { A: [0, 0], B: [12, 0], C: [0, 9], D: [12, 10], P: [3, 0], Q: [12, 3] }
      draw: [segment C A B D, segment C P Q accent, right C A B, right A B D]
    wrongWork: 全等时 $AP=BQ$，两点走过的路程相同，所以速度也是每秒 $2$ 个单位。
    wrongAnswer: $2$
    errorAnalysis: 用文字说“全等”时，只能确定两个直角的顶点互相对应。$AC$ 可以对应 $BP$，也可以对应 $BQ$。
    correctSolution: |-
      ①$AC$ 对应 $BP$，$AP$ 对应 $BQ$：两点的路程相同，速度是每秒 $2$ 个单位。
      ②$AC$ 对应 $BQ$，$AP$ 对应 $BP$：$P$ 是 $AB$ 的中点，用时 $6\div2=3$ 秒。
      这时点 $Q$ 走了 $9$ 个单位，速度是每秒 $9\div3=3$ 个单位。
    answer: $2$ 或 $3$
    points: [congruence-by-sas, properties-of-congruent-triangles]
    check:
      where: shown(1) && shown(2) && shown(3) && shown(4)
      value: 'range(1, 9).filter(v => range(1, 11).some(x => near(dist(C, [x, 0]), dist([x, 0], [12, v * x / shown(8)])) && near(area(A, C, [x, 0]), area(B, [x, 0], [12, v * x / shown(8)]))))'
  - id: equal-angle-construction-reason
    title: 作一个角等于已知角的依据
    aliases: [尺规作图, 作等角, SSS]
    problem: 用尺规作一个角等于已知角时，得到两个全等三角形。判定它们全等的依据是什么？
    wrongWork: 两次画弧得到两组边相等，两个角又相等，所以依据是边角边。
    wrongAnswer: 边角边（SAS）
    errorAnalysis: 两个角相等是作图要得到的结论，不能反过来当作条件。圆规只能截取相等的线段，三条弧给出的是三组相等的边。
    correctSolution: |-
      前两条弧的半径相同，得到两组边分别相等。
      第三条弧以已知角上两个交点的距离为半径，得到第三组边相等。
      所以两个三角形全等（SSS），对应角才相等。
    answer: 边边边（SSS）
    points: [constructing-an-equal-angle]
  - id: construction-marks-misread
    title: 从作图痕迹判断作的是什么线
    aliases: [尺规作图, 作图痕迹, 作角平分线]
    problem: 如图，$\angle C=90^\circ$。以 $A$ 为圆心画弧，交 $AC$，$AB$ 于 $M$，$N$；再分别以 $M$，$N$ 为圆心，用相同的半径画弧，两弧交于 $P$，射线 $AP$ 交 $BC$ 于 $D$。若 $AC=6$，$BC=8$，$AB=10$，求 $CD$。
    figure:
      about: 直角三角形 ABC 上保留着作图的弧，射线 AP 交 BC 于 D
      points: { C: [0, 0], A: [0, 6], B: [8, 0], M: [0, 4], N: 'along(A, B, 0.2)', P: 'apex(M, N, 2.4, 2.4).map((v, i) => M[i]+N[i]-v)', D: 'meet(A, P, B, C)', _a: 'rotate(M, A, -10)', _b: 'rotate(N, A, 10)', _c: 'rotate(P, M, -14)', _d: 'rotate(P, M, 14)', _e: 'rotate(P, N, -14)', _f: 'rotate(P, N, 14)' }
      draw: [polygon A B C, segment A D accent, arc A _a _b thin, arc M _c _d thin, arc N _e _f thin, right A C B]
    wrongWork: 两条弧相交是在作中点，所以 $AD$ 是中线，$CD=\frac{1}{2}\times8=4$。
    wrongAnswer: $4$
    errorAnalysis: 要看弧的圆心在哪里。先在角的两边截取等长，再从截得的两点画弧，作的是角平分线；从一条线段的两端画弧，才能得到它的中点。
    correctSolution: |-
      由作法，$AD$ 平分 $\angle BAC$。
      $\therefore$ 点 $D$ 到 $AB$ 的距离等于 $CD$（角的平分线的性质）。
      由面积，$\frac{1}{2}\times6\cdot CD+\frac{1}{2}\times10\cdot CD=\frac{1}{2}\times6\times8$。
      $\therefore CD=3$。
    answer: $3$
    points: [constructing-an-angle-bisector, angle-bisector-property]
    check:
      where: shown(13) && shown(14) && shown(15)
      value: 'dist(C, D)'
  - id: isosceles-sides-not-tested
    title: 已知两边求等腰三角形的周长
    aliases: [腰和底, 等腰三角形分类讨论]
    problem: 等腰三角形的两边长为 $4$ 和 $9$，求它的周长。
    wrongWork: 腰为 $4$ 时，周长是 $4+4+9=17$；腰为 $9$ 时，周长是 $9+9+4=22$。
    wrongAnswer: $17$ 或 $22$
    errorAnalysis: 记得分类，却忘了检验。每种情况的三条线段都要满足三边关系，才真的是一个三角形。
    correctSolution: |-
      腰为 $4$ 时，$4+4<9$，不能组成三角形，舍去。
      腰为 $9$ 时，$4+9>9$，能组成三角形。
      周长是 $9+9+4=22$。
    answer: $22$
    points: [isosceles-triangle-properties, triangle-side-relations, method-isosceles-cases]
    check: { value: '[shown(1), shown(2)].map(x => [x, shown(1), shown(2)]).filter(s => 2*max(...s) < sum(s)).map(s => sum(s))' }
  - id: isosceles-angle-role-unknown
    title: 已知一个内角求等腰三角形的顶角
    aliases: [顶角和底角]
    problem: 等腰三角形的一个内角是 $70^\circ$，求它的顶角。
    wrongWork: 两个底角都是 $70^\circ$，顶角是 $180^\circ-2\times70^\circ=40^\circ$。
    wrongAnswer: $40^\circ$
    errorAnalysis: 以为“求顶角”就意味着给出的是底角。已知的角是锐角时，它既可以是底角，也可以就是顶角。
    correctSolution: |-
      若 $70^\circ$ 的角是底角，顶角是 $180^\circ-2\times70^\circ=40^\circ$。
      若 $70^\circ$ 的角是顶角，两个底角都是 $55^\circ$，也符合题意。
    answer: $40^\circ$ 或 $70^\circ$
    points: [isosceles-triangle-properties, method-isosceles-cases]
    check: { value: 'range(1, 179).filter(t => [t, (180 - t)/2].some(a => near(a, shown(1))))' }
  - id: three-lines-on-a-leg
    title: 等腰三角形腰上的高与底边的夹角
    aliases: [三线合一]
    problem: 如图，$AB=AC$，$\angle A=40^\circ$，$BD\perp AC$ 于点 $D$。求 $\angle DBC$。
    figure:
      about: 等腰三角形 ABC，BD 是腰 AC 上的高
      points: { A: [0, 0], B: 'polar(A, 5, 250)', C: 'polar(A, 5, 290)', D: 'foot(B, A, C)' }
      draw: [polygon A B C, segment B D, right B D A, angle B A C "40^\circ"]
    wrongWork: $\angle ABC=70^\circ$。由三线合一，$BD$ 平分 $\angle ABC$，所以 $\angle DBC=35^\circ$。
    wrongAnswer: $35^\circ$
    errorAnalysis: 互相重合的是顶角的平分线、底边上的中线和底边上的高。$BD$ 是腰上的高，除非三角形是等边三角形，否则它不平分底角。
    correctSolution: |-
      由 $AB=AC$，得 $\angle C=(180^\circ-40^\circ)\div2=70^\circ$。
      在 $\text{Rt}\triangle BDC$ 中，$\angle DBC=90^\circ-70^\circ=20^\circ$。
    answer: $20^\circ$
    points: [isosceles-triangle-properties, right-triangle-acute-angles]
    check:
      where: 'shown(1) && shown(2, { A: angle(B, A, C) }) && shown(3)'
      value: angle(D, B, C)
  - id: thirty-degree-wrong-leg
    title: 哪条直角边是斜边的一半
    aliases: [30度角所对的直角边]
    problem: 如图，$\angle ACB=90^\circ$，$\angle A=30^\circ$，$CD\perp AB$ 于点 $D$，$AB=12$。求 $AD$。
    figure:
      about: 直角三角形 ABC，角 A 为 30 度，CD 是斜边上的高
      points: { A: [0, 0], B: [12, 0], C: 'foot(B, A, polar(A, 1, 30))', D: 'foot(C, A, B)' }
      draw: [polygon A B C, segment C D, right A C B, right C D A, angle B A C "30^\circ"]
    wrongWork: 因为 $\angle A=30^\circ$，所以 $AC=\frac{1}{2}AB=6$，$AD=\frac{1}{2}AC=3$。
    wrongAnswer: $3$
    errorAnalysis: 等于斜边一半的，是 $30^\circ$ 角所对的直角边，不是挨着它的直角边。$\angle A$ 在两个直角三角形中所对的分别是 $BC$ 和 $CD$。
    correctSolution: |-
      在 $\text{Rt}\triangle ABC$ 中，$BC=\frac{1}{2}AB=6$，$\angle B=60^\circ$。
      在 $\text{Rt}\triangle BCD$ 中，$\angle BCD=30^\circ$，所以 $BD=\frac{1}{2}BC=3$。
      $AD=12-3=9$。
    answer: $9$
    points: [thirty-degree-right-triangle]
    check:
      where: 'shown(1) && shown(2, { A: angle(B, A, C) }) && shown(3) && shown(5)'
      value: dist(A, D)
  - id: bisector-arcs-radius-too-small
    title: 作垂直平分线时弧的半径
    aliases: [尺规作图, 作中垂线]
    problem: 线段 $AB$ 长为 $8$。分别以 $A$，$B$ 为圆心、$r$ 为半径画弧，用两弧的交点作出 $AB$ 的垂直平分线，求 $r$ 的取值范围。
    wrongWork: 两条弧只要能碰到就行，所以半径不小于线段的一半。
    wrongAnswer: $r\ge4$
    errorAnalysis: 半径恰好是线段的一半时，两弧只有一个公共点，就是中点。一个点不能确定直线，必须有两个交点。
    correctSolution: |-
      两弧要在 $AB$ 的两侧各有一个交点，每个交点都与 $A$，$B$ 组成三角形。
      由三边关系，$r+r>8$。
      $\therefore r>4$。
    answer: $r>4$
    points: [constructing-perpendicular-bisector]
    check:
      solves: r + r > shown(2)
      for: r
  - id: one-point-perpendicular-bisector
    title: 一个点能确定垂直平分线吗
    aliases: [线段的垂直平分线, 中垂线的判定]
    problem: 点 $P$ 在线段 $AB$ 外，$PA=PB$，直线 $l$ 经过点 $P$。直线 $l$ 一定是 $AB$ 的垂直平分线吗？
    wrongWork: 与线段两端距离相等的点在垂直平分线上，$l$ 经过这个点，所以 $l$ 一定是垂直平分线。
    wrongAnswer: 一定是
    errorAnalysis: 判定定理说的是“点”在垂直平分线上。经过这个点的直线有无数条，其中只有一条是垂直平分线；还需要另一个这样的点，或者垂直的条件。
    correctSolution: |-
      由 $PA=PB$，只能断定点 $P$ 在 $AB$ 的垂直平分线上。
      如图，直线 $l$ 经过点 $P$，却既不垂直于 $AB$，也不经过它的中点。
    solutionFigure:
      about: PA 等于 PB，过 P 的直线 l 斜着穿过 AB，虚线才是 AB 的垂直平分线
      points: { A: [-3, 0], B: [3, 0], P: [0, 3], _M: [0, 0], _Q: [1.5, 0] }
      draw: [polygon A P B, line P _Q accent, line P _M dashed, ticks P A 1, ticks P B 1, 'label (2,-0.35) "l"']
    answer: 不一定是
    points: [perpendicular-bisector]
  - id: perpendicular-bisector-half-side
    title: 用垂直平分线求三角形的周长
    aliases: [线段的垂直平分线, 中垂线, 周长转化]
    problem: 如图，$DE$ 垂直平分 $AC$，垂足为 $E$，交 $BC$ 于点 $D$，$AE=4$，$\triangle ABD$ 的周长是 $15$。求 $\triangle ABC$ 的周长。
    figure:
      about: 三角形 ABC 中，DE 垂直平分 AC，D 在 BC 上，连接 AD
      points: { B: [0, 0], C: [10, 0], A: 'apex(B, C, 5, 8)', E: 'mid(A, C)', D: 'meet(E, rotate(A, E, 90), B, C)' }
      draw: [polygon A B C, segment A D E accent, right D E C, length A E "4"]
    wrongWork: 由 $DA=DC$ 得 $AB+BC=15$，再加上 $4$，周长是 $19$。
    wrongAnswer: $19$
    errorAnalysis: “垂直平分”有两层意思，错解只用了线上的点到两端距离相等，忘了 $E$ 是 $AC$ 的中点。$AE$ 只是第三条边的一半。
    correctSolution: |-
      $\because DE$ 垂直平分 $AC$，
      $\therefore DA=DC$，$AC=2AE=8$。
      $\therefore AB+BC=AB+BD+DA=15$。
      $\therefore\triangle ABC$ 的周长为 $15+8=23$。
    answer: $23$
    points: [perpendicular-bisector]
    check:
      where: 'shown(6) && near(dist(A, B) + dist(B, D) + dist(D, A), shown(8))'
      value: 'dist(A, B) + dist(B, C) + dist(C, A)'
  - id: equidistant-from-vertices-or-sides
    title: 到三个顶点距离相等的点
    aliases: [线段的垂直平分线, 选址问题]
    problem: 三个村庄不在同一条直线上。要建一所到三个村庄距离都相等的学校，它应建在以三个村庄为顶点的三角形的什么位置？
    wrongWork: 角平分线上的点距离相等，所以建在三条角平分线的交点。
    wrongAnswer: 三条角平分线的交点
    errorAnalysis: 要分清是到“点”还是到“线”的距离。角平分线上的点到两条边的距离相等，垂直平分线上的点才到两个端点的距离相等。
    correctSolution: |-
      到两个村庄距离相等的点，在它们连线的垂直平分线上。
      作两条边的垂直平分线，交点到三个村庄的距离都相等，它也在第三条边的垂直平分线上。
    answer: 三边的垂直平分线的交点
    points: [perpendicular-bisector, angle-bisector-converse]
    check:
      let: { A B C: 'triangle()', O: 'meet(mid(A, B), rotate(A, mid(A, B), 90), mid(B, C), rotate(B, mid(B, C), 90))' }
      value: 'near(dist(O, A), dist(O, C)) ? ''垂直平分线'' : ''角平分线'''
  - id: leg-bisector-obtuse-case
    title: 腰的垂直平分线与另一腰所在直线的夹角
    aliases: [线段的垂直平分线, 等腰三角形分类讨论]
    problem: 等腰三角形一腰的垂直平分线与另一腰所在的直线相交，所成的锐角是 $38^\circ$。求它的底角。
    wrongWork: 顶角是 $90^\circ-38^\circ=52^\circ$，底角是 $\frac{1}{2}\times(180^\circ-52^\circ)=64^\circ$。
    wrongAnswer: $64^\circ$
    errorAnalysis: 错解默认顶角是锐角。顶角是钝角时，交点在另一腰的反向延长线上，算出的 $52^\circ$ 是顶角的邻补角。“所在的直线”正是在提醒这种情形。
    correctSolution: |-
      两腰所在直线所成的锐角是 $90^\circ-38^\circ=52^\circ$。
      ①顶角是 $52^\circ$，底角为 $\frac{1}{2}\times(180^\circ-52^\circ)=64^\circ$。
      ②顶角是 $180^\circ-52^\circ=128^\circ$，底角为 $\frac{1}{2}\times(180^\circ-128^\circ)=26^\circ$。
    solutionFigure:
      about: 左边顶角是锐角，腰的垂直平分线与另一腰相交；右边顶角是钝角，它与另一腰的反向延长线相交
      points: { _A: [2, 4], _B: 'polar(_A, 4.4, 244)', _C: 'polar(_A, 4.4, 296)', _M: 'mid(_A, _B)', _D: 'meet(_M, rotate(_A, _M, 90), _A, _C)', _E: [9, 1.97], _F: 'polar(_E, 4.4, 206)', _G: 'polar(_E, 4.4, 334)', _N: 'mid(_E, _F)', _H: 'meet(_N, rotate(_E, _N, 90), _E, _G)' }
      draw:
        - polygon _A _B _C
        - segment _M _D accent
        - right _A _M _D
        - angle _A _D _M "38^\circ"
        - polygon _E _F _G
        - segment _E _H dashed
        - segment _N _H accent
        - right _E _N _H
        - angle _E _H _N "38^\circ"
    answer: $64^\circ$ 或 $26^\circ$
    points: [perpendicular-bisector, method-isosceles-cases]
    check:
      value: 'range(1, 89).filter(b => near(abs(90 - angle(polar([0, 0], 1, 180 + b), [0, 0], polar([0, 0], 1, -b))), shown(1)))'
  - id: third-side-assumed-hypotenuse
    title: 已知两边求直角三角形的第三边
    aliases: [勾股定理分类讨论, 勾三股四]
    problem: 直角三角形的两边长为 $3$ 和 $4$，求第三边的长。
    wrongWork: 由勾股定理，第三边是 $\sqrt{3^2+4^2}=5$。
    wrongAnswer: $5$
    errorAnalysis: 受“勾三股四弦五”的影响，默认已知的两边都是直角边。较长的已知边也可能是斜边。
    correctSolution: |-
      $4$ 是直角边时，第三边是 $\sqrt{3^2+4^2}=5$。
      $4$ 是斜边时，第三边是 $\sqrt{4^2-3^2}=\sqrt{7}$。
      斜边最长，所以 $3$ 不可能是斜边。
    answer: $5$ 或 $\sqrt{7}$
    points: [pythagorean-theorem]
    check: { value: 'roots(x => { const P = [0, 0], Q = [x, 0], R = apex(P, Q, shown(1), shown(2)); return max(angle(P, R, Q), angle(R, P, Q), angle(P, Q, R)) - 90; }, 1.1, 6.9)' }
  - id: ladder-slides-equal-distances
    title: 梯子下滑时底端滑动多远
    aliases: [梯子问题]
    problem: 长 $25\,\text{dm}$ 的梯子斜靠在竖直的墙上，底端在水平地面上，离墙 $7\,\text{dm}$。顶端下滑 $4\,\text{dm}$ 时，底端向外滑动多远？
    wrongWork: 梯子的长度不变，顶端下滑多少，底端就滑出多少，所以是 $4\,\text{dm}$。
    wrongAnswer: $4\,\text{dm}$
    errorAnalysis: 梯长不变，保持不变的是两条直角边的平方和，不是它们的和。滑动前后是两个不同的直角三角形，要分别计算。
    correctSolution: |-
      原来顶端的高是 $\sqrt{25^2-7^2}=24$（dm）。
      下滑后顶端的高是 $24-4=20$（dm）。
      这时底端离墙 $\sqrt{25^2-20^2}=15$（dm）。
      底端滑动了 $15-7=8$（dm）。
    answer: $8\,\text{dm}$
    points: [pythagoras-with-equations]
    check:
      value: roots(d => dist([shown(2) + d, 0], [0, cut([0, 0], [0, 1], [shown(2), 0], shown(1))[1][1] - shown(3)]) - shown(1), 0, 18)
  - id: number-line-arc-centre-ignored
    title: 数轴上画弧得到的点表示什么数
    aliases: [数轴上的无理数]
    problem: 如图，数轴上点 $A$ 表示 $-1$，点 $B$ 表示 $2$，$BC\perp AB$，$BC=1$。以 $A$ 为圆心、$AC$ 为半径画弧，交正半轴于点 $P$。求点 $P$ 表示的数。
    figure:
      about: 以数轴上的点 A 为圆心、AC 为半径的弧交正半轴于 P
      points: { A: [-1, 0], _B: [2, 0], C: [2, 1], P: 'cut(A, _B, A, dist(A, C))[1]' }
      draw: [numberline -1 3, segment A C _B, right A _B C, arc A P C accent, dot P, 'label (1.7,0.15) "B"']
    wrongWork: $AP=AC=\sqrt{3^2+1^2}=\sqrt{10}$，所以点 $P$ 表示 $\sqrt{10}$。
    wrongAnswer: $\sqrt{10}$
    errorAnalysis: 把线段的长当成了点表示的数。$\sqrt{10}$ 是点 $P$ 到点 $A$ 的距离，而点 $A$ 不是原点。
    correctSolution: |-
      $AB=2-(-1)=3$，$AP=AC=\sqrt{10}$。
      点 $P$ 在点 $A$ 右边 $\sqrt{10}$ 个单位长度处，表示 $-1+\sqrt{10}$。
    answer: $\sqrt{10}-1$
    points: [square-roots-on-number-line]
    check:
      where: 'A[0] === shown(2) && _B[0] === shown(4) && shown(5, { B: _B }) && shown(6, { B: _B })'
      value: P[0]
  - id: cuboid-path-one-unfolding
    title: 蚂蚁沿长方体表面爬行的最短路程
    aliases: [蚂蚁爬行]
    problem: 悬空的长方体长 $4$、宽 $2$、高 $1$。蚂蚁沿表面从一个顶点爬到与它相对的顶点（两点不在同一个面上），求最短路程。
    wrongWork: 把前面和右面展开，最短路程是 $\sqrt{(4+2)^2+1^2}=\sqrt{37}$。
    wrongAnswer: $\sqrt{37}$
    errorAnalysis: 只算了一种展开方法。跨过不同的棱，展开后得到的长方形不同，三条对角线要比较以后才知道哪条最短。
    correctSolution: |-
      长与宽接在一起：$\sqrt{6^2+1^2}=\sqrt{37}$。
      长与高接在一起：$\sqrt{5^2+2^2}=\sqrt{29}$。
      宽与高接在一起：$\sqrt{3^2+4^2}=5$。
      $5<\sqrt{29}<\sqrt{37}$，最短路程是 $5$。
    answer: $5$
    solutionFigure:
      about: 把长 4 宽 2 的面与长 4 高 1 的面展开，拼成长 4、宽 3 的长方形，对角线长 5
      points: { _A: [0, 0], _B: [4, 0], _C: [4, 1], _D: [4, 3], _E: [0, 3], _F: [0, 1] }
      draw: [polygon _A _B _D _E, segment _F _C thin, segment _A _D accent, dot _A _D, length _A _B "4", length _B _C "1", length _C _D "2"]
    points: [shortest-path-on-solids]
    check:
      value: min(...[[1, 2, 3], [2, 3, 1], [3, 1, 2]].map(order => order.map(n => shown(n))).map(([a, b, c]) => { const f = t => dist([0, 0], [t, b]) + dist([t, 0], [a, c]); return f(argmin(f, 0, a)); }))
  - id: converse-without-longest-side
    title: 用逆定理判断三角形的形状
    aliases: [勾股定理的逆定理]
    problem: 三角形的三边长为 $a=2$，$b=\sqrt{13}$，$c=3$。它是直角三角形吗？如果是，指出哪条边是斜边。
    wrongWork: $a^2+b^2=17$，$c^2=9$，两者不相等，所以不是直角三角形。
    wrongAnswer: 不是直角三角形
    errorAnalysis: 死记 $a^2+b^2=c^2$ 中的字母。单独放在等号一边的应该是最长边的平方，这里最长的是 $b$。
    correctSolution: |-
      三边的平方是 $4$，$13$，$9$，最长边是 $b$。
      $a^2+c^2=4+9=13=b^2$。
      所以它是直角三角形，$b$ 所对的角是直角。
    answer: 是直角三角形，斜边是 $b$
    points: [converse-of-pythagoras]
  - id: altitude-foot-outside-base
    title: 已知两边和第三边上的高求第三边
    aliases: [高在三角形外, 勾股定理分类讨论]
    problem: 三角形的两边长为 $25$ 和 $17$，第三边上的高是 $15$。求第三边的长。
    wrongWork: 高把第三边分成两段，分别长 $\sqrt{25^2-15^2}=20$ 和 $\sqrt{17^2-15^2}=8$，第三边长 $28$。
    wrongAnswer: $28$
    errorAnalysis: 没有图时，垂足不一定在第三边上。长为 $17$ 的边与第三边的夹角是钝角时，垂足在延长线上，第三边是两段的差。
    correctSolution: |-
      由勾股定理，垂足到第三边两端的距离是
      $\sqrt{25^2-15^2}=20$，$\sqrt{17^2-15^2}=8$。
      ①垂足在第三边上，第三边长 $20+8=28$。
      ②垂足在延长线上，第三边长 $20-8=12$。
    solutionFigure:
      about: 从 A 引高 AD，B 在 D 的左侧，C₁、C₂ 分别在 D 的右侧和左侧
      points: { A: [0, 15], D: [0, 0], B: [-20, 0], C1: [8, 0], C2: [-8, 0] }
      draw: [polygon A B C1, segment A C2 accent, segment A D dashed, right A D C1, length A B "25", length A C1 "17"]
    answer: $28$ 或 $12$
    points: [pythagorean-theorem, triangle-altitude]
    check:
      let: { A: '[0, shown(3)]', B: 'cut([0, 0], [1, 0], A, shown(1))[0]' }
      value: 'cut([0, 0], [1, 0], A, shown(2)).map(C => dist(B, C))'
  - id: isosceles-point-on-axis-missed
    title: 在坐标轴上找等腰三角形的顶点
    aliases: [两圆一线, 等腰三角形存在性]
    problem: 点 $A$ 的坐标是 $(4,3)$，点 $P$ 在 $x$ 轴的正半轴上，它们与原点 $O$ 组成等腰三角形。求 $OP$ 的长。
    wrongWork: $OA=5$。当 $OP=OA$ 时，$OP=5$；当 $AP=AO$ 时，$OP=8$。
    wrongAnswer: $5$ 或 $8$
    errorAnalysis: 错解只把 $OA$ 当作腰。$OA$ 也可以是底边，这时点 $P$ 在 $OA$ 的垂直平分线上，要用勾股定理列方程。
    correctSolution: |-
      $OA=\sqrt{4^2+3^2}=5$。
      ①以 $O$ 为顶角的顶点，$OP$ 的长是 $5$。
      ②以 $A$ 为顶角的顶点，由三线合一，$OP$ 的长是 $2\times4=8$。
      ③以 $P$ 为顶角的顶点，设它的横坐标是 $m$，则 $(m-4)^2+3^2=m^2$，解得 $m=\frac{25}{8}$。
    answer: $5$ 或 $8$ 或 $\frac{25}{8}$
    points: [distance-by-pythagoras, method-isosceles-cases]
    check:
      let: { O: [0, 0], A: 'shown(2)' }
      value: '[m => m - dist(O, A), m => dist([m, 0], A) - dist(O, A), m => dist([m, 0], A) - m].flatMap(f => roots(f, 0.1, 50))'
  - id: equal-ratios-zero-sum
    title: 用等比性质求比值
    aliases: [等比性质]
    problem: 非零实数 $a$，$b$，$c$ 满足 $\frac{b+c}{a}=\frac{a+c}{b}=\frac{a+b}{c}=k$。求 $k$。
    wrongWork: 把分子、分母分别相加，$k=\frac{2(a+b+c)}{a+b+c}=2$。
    wrongAnswer: $2$
    errorAnalysis: 等比性质要求分母的和不为 $0$。这里的字母是实数，不是线段的长，它们的和可能等于 $0$。
    correctSolution: |-
      $b+c=ka$，$a+c=kb$，$a+b=kc$。
      三式相加，得 $2(a+b+c)=k(a+b+c)$。
      当 $a+b+c\ne0$ 时，$k=2$。
      当 $a+b+c=0$ 时，$b+c=-a$，$k=-1$。
    answer: $2$ 或 $-1$
    points: [proportional-segments]
    check:
      value: 'range(-6, 6).filter(k => pairs(range(1, 3), range(1, 3)).some(([a, b]) => shown(4, { k, a, b, c: k*a - b })))'
  - id: golden-section-shorter-part
    title: 黄金比是哪两条线段的比
    aliases: [黄金分割]
    problem: 一条长为 $2$ 的线段被黄金分割，求较短一段的长。
    wrongWork: 较短一段是 $2\times\frac{\sqrt{5}-1}{2}=\sqrt{5}-1$。
    wrongAnswer: $\sqrt{5}-1$
    errorAnalysis: 黄金比是“较长比全长”或“较短比较长”，不是“较短比全长”。它约为 $0.618$，超过一半，用全长去乘得到的是较长的一段。
    correctSolution: |-
      较长一段是 $2\times\frac{\sqrt{5}-1}{2}=\sqrt{5}-1$。
      较短一段是 $2-(\sqrt{5}-1)=3-\sqrt{5}$。
    answer: $3-\sqrt{5}$
    points: [golden-section]
    check: { value: 'roots(x => x*shown(1) - (shown(1) - x)**2, 0, 1)' }
  - id: parallel-segment-part-to-part
    title: 平行线截三角形时的比例式
    aliases: [A字型]
    problem: 如图，$DE\parallel BC$，$AD=4$，$DB=6$，$DE=6$。求 $BC$。
    figure:
      about: 三角形 ABC，DE 平行于 BC
      points: { D: [0, 0], E: [6, 0], A: 'polar(D, 4, 60)', B: 'polar(D, 6, 240)', C: 'meet(A, E, B, shift(B, D, E))' }
      draw: [polygon A B C, segment D E, length A D "4", length D B "6", length D E "6"]
    wrongWork: $\frac{DE}{BC}=\frac{AD}{DB}$，即 $\frac{6}{BC}=\frac{4}{6}$，所以 $BC=9$。
    wrongAnswer: $9$
    errorAnalysis: “上比下”只适用于被截的两条边。$DE$，$BC$ 是两个相似三角形的对应边，它们的比等于 $AD$ 与整条 $AB$ 的比。
    correctSolution: |-
      $\because DE\parallel BC$，$\therefore\triangle ADE\backsim\triangle ABC$。
      $\therefore\frac{DE}{BC}=\frac{AD}{AB}$。
      $\because AB=4+6=10$，$\therefore\frac{6}{BC}=\frac{4}{10}$。
      $\therefore BC=15$。
    answer: $15$
    points: [similarity-by-parallel-line, parallels-cut-proportionally, method-a-and-x-shapes]
    check:
      where: '[1, 2, 3, 4].every(n => shown(n))'
      value: dist(B, C)
  - id: similarity-correspondence-unspecified
    title: 在边上找点使两个三角形相似
    aliases: [相似分类讨论, 反A型]
    problem: 在 $\triangle ABC$ 中，$AB=12$，$AC=9$，点 $D$ 在 $AB$ 上，$AD=4$。点 $E$ 在 $AC$ 上，以 $A$，$D$，$E$ 为顶点的三角形与 $\triangle ABC$ 相似。求 $AE$。
    wrongWork: $\frac{AE}{AC}=\frac{AD}{AB}$，即 $\frac{AE}{9}=\frac{4}{12}$，所以 $AE=3$。
    wrongAnswer: $3$
    errorAnalysis: 只想到了 $DE\parallel BC$。题目没有用“∽”规定对应顶点，公共角的两边还可以交叉对应。
    correctSolution: |-
      $\angle A$ 是公共角，只需夹它的两边成比例。
      $D$ 与 $B$ 对应时，$\frac{AE}{9}=\frac{4}{12}$，$AE=3$（图中 $E_1$）。
      $D$ 与 $C$ 对应时，$\frac{AE}{12}=\frac{4}{9}$，$AE=\frac{16}{3}$（图中 $E_2$）。
      两个值都小于 $9$，点 $E$ 都在边 $AC$ 上。
    answer: $3$ 或 $\frac{16}{3}$
    solutionFigure:
      about: 点 E 在 AC 上有两个位置，DE₁ 平行于 BC，DE₂ 不平行于 BC
      points: { B: [0, 0], C: [12, 0], A: 'apex(B, C, 12, 9)', D: 'along(A, B, 1/3)', E1: 'along(A, C, 1/3)', E2: 'along(A, C, 16/27)' }
      draw: [polygon A B C, segment E1 D E2 accent]
    points: [similarity-by-two-sides-and-angle, similar-triangles-concept, method-moving-points-and-similarity]
    check:
      let:
        A: '[0, 0]'
        B: '[12, 0]'
        C: polar(A, 9, 50)
        D: '[4, 0]'
      where: shown(2) && shown(3) && shown(6)
      value: '[angle(A, B, C), angle(A, C, B)].map(t => roots(x => angle(A, D, polar(A, x, 50)) - t, 0.1, 9)[0])'
  - id: area-ratio-not-squared
    title: 由相似比求面积
    aliases: [面积比]
    problem: 两个相似三角形的一组对应边长为 $2$ 和 $6$，较小三角形的面积是 $5$。求较大三角形的面积。
    wrongWork: 相似比是 $1:3$，所以较大三角形的面积是 $5\times3=15$。
    wrongAnswer: $15$
    errorAnalysis: 把长度的比直接用到了面积上。底变为 $3$ 倍时，高也同时变为 $3$ 倍。
    correctSolution: |-
      相似比是 $1:3$，面积比是它的平方 $1:9$。
      较大三角形的面积是 $5\times9=45$。
    answer: $45$
    points: [similar-triangle-area-ratios]
    check:
      let:
        top: '[0, 2*shown(3) / shown(1)]'
      value: area([0, 0], [shown(2), 0], meet([0, 0], top, [shown(2), 0], shift([shown(2), 0], [shown(1), 0], top)))
  - id: equal-height-areas-squared
    title: 梯形的对角线分出的三角形的面积
    aliases: [蝴蝶模型, 等高三角形]
    problem: 如图，$AD\parallel BC$，$AC$，$BD$ 相交于点 $O$，$AD=3$，$BC=6$，$\triangle AOD$ 的面积是 $2$。求 $\triangle AOB$ 的面积。
    figure:
      about: 梯形 ABCD 的对角线相交于点 O
      points: { A: [1, 4], D: [4, 4], B: [0, 0], C: [6, 0], O: 'meet(A, C, B, D)' }
      draw: [polygon A O D shaded, polygon A B C D, segment A C, segment B D, length A D "3", length B C "6"]
      facts: ['S_{\triangle AOD}=2']
    wrongWork: $OD:OB=1:2$，面积比是 $1:4$，所以 $\triangle AOB$ 的面积是 $8$。
    wrongAnswer: $8$
    errorAnalysis: “面积比等于相似比的平方”的前提是相似。与 $\triangle AOD$ 相似的是 $\triangle COB$；$\triangle AOB$ 与它只是同高，面积比等于底的比。
    correctSolution: |-
      $\because AD\parallel BC$，$\therefore\triangle AOD\backsim\triangle COB$。
      $\therefore\frac{OD}{OB}=\frac{AD}{BC}=\frac{1}{2}$。
      $\because\triangle AOD$ 与 $\triangle AOB$ 从点 $A$ 到 $BD$ 的高相同，
      $\therefore$ 它们的面积比是 $1:2$。
      $\therefore\triangle AOB$ 的面积是 $2\times2=4$。
    answer: $4$
    points: [similar-triangle-area-ratios, similarity-by-parallel-line]
    check:
      where: shown(1) && shown(5) && shown(6) && near(area(A, O, D), shown(8))
      value: area(A, O, B)
  - id: shadow-on-wall-added-to-ground
    title: 影子有一部分落在墙上
    aliases: [影子测高]
    problem: 阳光下，高 $1\,\text{m}$ 的竖直竹竿影长 $2\,\text{m}$。同一时刻，一棵树的影子在水平地面上的部分长 $8\,\text{m}$，落在竖直墙上的部分高 $1\,\text{m}$。求树高。
    wrongWork: 影子共长 $8+1=9$（m），树高是 $9\div2=4.5$（m）。
    wrongAnswer: $4.5\,\text{m}$
    errorAnalysis: 竹竿给出的是物高与地面影长的比，不适用于墙上的影子。墙与树平行，墙上的影子有多高，对应的那段树就有多高。
    correctSolution: |-
      如图，过墙上影子的顶端作水平线，把树分成两段。
      下面一段与墙上的影子等高，是 $1\,\text{m}$。
      上面一段对应 $8\,\text{m}$ 的水平影长，高 $8\div2=4$（m）。
      树高 $4+1=5$（m）。
    answer: $5\,\text{m}$
    solutionFigure:
      about: 光线从树顶照到墙上 1 米高处，墙离树 8 米
      points: { _A: [0, 5], _B: [0, 0], _C: [8, 0], _D: [8, 1], _E: [0, 1] }
      draw: [segment _A _B, segment _B _C _D accent, segment _A _D thin, segment _D _E dashed, right _A _E _D, length _B _C "8", length _C _D "1"]
    points: [measuring-height-by-similarity]
    check:
      value: meet([shown(3), shown(4)], shift([shown(3), shown(4)], [shown(2), 0], [0, shown(1)]), [0, 0], [0, 1])[1]
  - id: reversed-a-shape-as-parallel
    title: 两角相等时的对应边
    aliases: [两角相似, 反A型, 斜A型]
    problem: 如图，点 $D$，$E$ 分别在 $AB$，$AC$ 上，$\angle AED=\angle B$，$AB=10$，$AC=8$，$AD=4$。求 $AE$。
    figure:
      about: 三角形 ABC 中，D 在 AB 上，E 在 AC 上，角 AED 等于角 B
      points: { B: [0, 0], C: [10, 0], A: 'apex(B, C, 10, 8)', D: 'along(A, B, 0.4)', E: 'meet(D, rotate(A, D, -angle(A, C, B)), A, C)' }
      draw: [polygon A B C, segment D E, angle A E D accent, angle A B C accent]
    wrongWork: 两个三角形相似，所以 $\frac{AD}{AB}=\frac{AE}{AC}$，$AE=3.2$。
    wrongAnswer: $3.2$
    errorAnalysis: 这是 $DE\parallel BC$ 时的比例式。这里相等的是 $\angle AED$ 和 $\angle B$，点 $E$ 与 $B$ 对应，点 $D$ 与 $C$ 对应。先按相等的角写好相似式，再照字母顺序写比例。
    correctSolution: |-
      $\because\angle AED=\angle B$，$\angle A$ 是公共角，
      $\therefore\triangle AED\backsim\triangle ABC$（两角分别相等）。
      $\therefore\frac{AE}{AB}=\frac{AD}{AC}$。
      $\therefore AE=10\times\frac{4}{8}=5$。
    answer: $5$
    points: [similarity-by-two-angles]
    check:
      where: shown(6) && shown(7) && shown(8)
      value: 'dist(A, E)'
  - id: shared-side-wrong-product
    title: 母子相似中公共边的平方
    aliases: [两角相似, 母子型, 子母型]
    problem: 如图，点 $D$ 在 $AB$ 上，$\angle ACD=\angle B$，$AD=2$，$DB=6$。求 $AC$。
    figure:
      about: 三角形 ABC 中，D 在 AB 上，角 ACD 等于角 B
      points: { A: [0, 0], B: [8, 0], D: [2, 0], C: 'polar(A, 4, 58)' }
      draw: [polygon A B C, segment C D, angle A C D accent, angle C B A accent, length A D "2", length D B "6"]
    wrongWork: 由母子相似，$AC^2=AD\cdot DB=12$，所以 $AC=2\sqrt{3}$。
    wrongAnswer: $2\sqrt{3}$
    errorAnalysis: 相似的是 $\triangle ACD$ 和 $\triangle ABC$，$DB$ 不是它们的边。背结论容易把整条边记成其中一段，应当从相似式写出比例。
    correctSolution: |-
      $\because\angle ACD=\angle B$，$\angle A$ 是公共角，
      $\therefore\triangle ACD\backsim\triangle ABC$（两角分别相等）。
      $\therefore\frac{AC}{AB}=\frac{AD}{AC}$。
      $\therefore AC^2=AD\cdot AB=2\times8=16$，$AC=4$。
    answer: $4$
    points: [similarity-by-two-angles]
    check:
      where: shown(4) && shown(5)
      value: 'dist(A, C)'
  - id: x-shape-ratio-from-parts
    title: 平行四边形中 8 字型的相似比
    aliases: [8字型, X型相似]
    problem: 如图，在 $\parallelogram ABCD$ 中，点 $E$ 在 $AD$ 上，$AE:ED=1:2$，$BE$ 交 $AC$ 于点 $F$，$AC=12$。求 $AF$。
    figure:
      about: 平行四边形 ABCD 中，E 在 AD 上，BE 交对角线 AC 于 F
      points: { B: [0, 0], C: [13, 0], A: 'apex(B, C, 8, 12)', D: 'shift(A, B, C)', E: 'along(A, D, 1/3)', F: 'meet(B, E, A, C)' }
      draw: [polygon A B C D, segment A C, segment B E accent]
    wrongWork: $\triangle AEF\backsim\triangle CBF$，相似比是 $1:2$，所以 $AF=\frac{1}{3}\times12=4$。
    wrongAnswer: $4$
    errorAnalysis: 题目给的比不一定是相似比。$AE$ 的对应边是 $CB$，它等于整条 $AD$，而不是 $ED$。
    correctSolution: |-
      $\because AD\parallel BC$，$\therefore\triangle AEF\backsim\triangle CBF$。
      $\because BC=AD=3AE$，
      $\therefore\frac{AF}{CF}=\frac{AE}{CB}=\frac{1}{3}$。
      $\therefore AF=\frac{1}{4}AC=3$。
    answer: $3$
    points: [method-a-and-x-shapes, similarity-by-parallel-line]
    check:
      where: shown(4) && shown(8)
      value: 'dist(A, F)'
  - id: tangent-square-with-diameter
    title: 切线与相似中的等积式
    aliases: [圆与相似, 切割线]
    problem: 如图，$AB$ 是 $\odot O$ 的直径，点 $P$ 在 $AB$ 的延长线上，$PC$ 与圆相切于点 $C$，$PB=2$，$AB=6$。求 $PC$。
    figure:
      about: AB 是圆 O 的直径，P 在 AB 的延长线上，PC 切圆于 C
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], P: [5, 0], C: 'polar(O, 3, acos(3/5))' }
      draw: [circle O A, segment A P C A, segment B C, dot O]
      facts: [OC\perp PC]
    wrongWork: 由 $\triangle PCB\backsim\triangle PAC$，得 $PC^2=PB\cdot AB=12$，所以 $PC=2\sqrt{3}$。
    wrongAnswer: $2\sqrt{3}$
    errorAnalysis: 相似找对了，但 $\triangle PAC$ 的边是 $PA$，不是 $AB$。等积式中的三条线段都从点 $P$ 量起。可以连接 $OC$，用勾股定理检验。
    correctSolution: |-
      连接 $OC$。$\because PC$ 是切线，$AB$ 是直径，
      $\therefore\angle PCB$ 和 $\angle OCA$ 都与 $\angle OCB$ 互余。
      $\therefore\angle PCB=\angle OCA=\angle A$。
      又 $\angle P$ 是公共角，$\therefore\triangle PCB\backsim\triangle PAC$。
      $\therefore PC^2=PB\cdot PA=2\times8=16$，$PC=4$。
    answer: $4$
    points: [method-tangents-with-similarity]
    check:
      where: shown(7) && shown(8)
      value: 'dist(P, C)'
  - id: sine-scaled-with-sides
    title: 三角形放大后的正弦值
    problem: 直角三角形的一个锐角的正弦值是 $\frac{1}{3}$。把各边都扩大到原来的 $2$ 倍，求这个锐角的正弦值。
    wrongWork: 对边扩大到 $2$ 倍，正弦值变为 $2\times\frac{1}{3}=\frac{2}{3}$。
    wrongAnswer: $\frac{2}{3}$
    errorAnalysis: 把正弦当成了一条边的长。它是对边与斜边的比，斜边也扩大了同样的倍数。
    correctSolution: |-
      设原来的对边为 $k$，斜边为 $3k$。
      扩大后正弦值是 $\frac{2k}{6k}=\frac{1}{3}$。
      新三角形与原三角形相似，角不变，三角函数值就不变。
    answer: $\frac{1}{3}$
    points: [sine-of-acute-angle]
    check: { value: 'sin(angle([1, 0], [0, 0], along([0, 0], polar([0, 0], 3, asin(shown(1))), shown(2))))' }
  - id: cosine-with-wrong-right-angle
    title: 直角顶点不是 C 时的余弦
    aliases: [邻边斜边]
    problem: 如图，在 $\triangle ABC$ 中，$\angle B=90^\circ$，$AB=12$，$BC=5$。求 $\cos A$。
    figure:
      about: 直角三角形 ABC，角 B 是直角
      points: { A: [0, 0], B: [12, 0], C: [12, 5] }
      draw: [polygon A B C, right A B C, length A B "12", length B C "5"]
    wrongWork: $AC=13$，$\cos A=\frac{b}{c}=\frac{AC}{AB}=\frac{13}{12}$。
    wrongAnswer: $\frac{13}{12}$
    errorAnalysis: 照搬了 $\angle C=90^\circ$ 时的字母公式。应当记“邻边比斜边”，先找直角再定斜边；锐角的余弦不可能大于 $1$。
    correctSolution: |-
      $\angle B$ 是直角，斜边 $AC=\sqrt{12^2+5^2}=13$。
      $\angle A$ 的邻边是 $AB$，所以 $\cos A=\frac{AB}{AC}=\frac{12}{13}$。
    answer: $\frac{12}{13}$
    points: [cosine-of-acute-angle]
    check:
      where: 'shown(2, { B: angle(A, B, C) }) && shown(3) && shown(4)'
      value: cos(angle(B, A, C))
  - id: sine-in-non-right-triangle
    title: 等腰三角形底角的正弦
    aliases: [作高, 非直角三角形]
    problem: 如图，$AB=AC=5$，$BC=6$。求 $\sin B$。
    figure:
      about: 等腰三角形 ABC，腰长 5，底边长 6
      points: { B: [0, 0], C: [6, 0], A: 'apex(B, C, 5, 5)' }
      draw: [polygon A B C, length A B "5", length A C "5", length B C "6"]
    wrongWork: $\angle B$ 的对边是 $AC$，最长边是 $BC$，所以 $\sin B=\frac{5}{6}$。
    wrongAnswer: $\frac{5}{6}$
    errorAnalysis: “对边比斜边”只能在直角三角形中使用。这个三角形没有直角，最长边也就不是斜边。
    correctSolution: |-
      作 $AD\perp BC$ 于点 $D$，由“三线合一”得 $BD=3$。
      $AD=\sqrt{5^2-3^2}=4$。
      在 $\text{Rt}\triangle ABD$ 中，$\sin B=\frac{AD}{AB}=\frac{4}{5}$。
    answer: $\frac{4}{5}$
    solutionFigure:
      about: 等腰三角形 ABC 的高 AD 平分底边
      points: { B: [0, 0], C: [6, 0], A: 'apex(B, C, 5, 5)', D: 'foot(A, B, C)' }
      draw: [polygon A B C, segment A D dashed, right A D B, length A B "5", length B D "3"]
    points: [sine-of-acute-angle, solving-triangles-by-altitude]
    check:
      where: shown(1) && shown(2)
      value: sin(angle(A, B, C))
  - id: special-angle-values-swapped
    title: 含特殊角三角函数的计算
    aliases: [特殊角的三角函数值]
    problem: 计算 $2\cos30^\circ+\tan60^\circ$。
    wrongWork: 原式 $=2\times\frac{1}{2}+\sqrt{3}=1+\sqrt{3}$。
    wrongAnswer: $1+\sqrt{3}$
    errorAnalysis: 把 $\cos30^\circ$ 记成了 $\sin30^\circ$ 的值。画出三边为 $1$，$\sqrt{3}$，$2$ 的三角形就能看到，$30^\circ$ 角的邻边是较长的直角边。
    correctSolution: |-
      $\cos30^\circ=\frac{\sqrt{3}}{2}$，$\tan60^\circ=\sqrt{3}$。
      原式 $=\sqrt{3}+\sqrt{3}=2\sqrt{3}$。
    answer: $2\sqrt{3}$
    points: [trig-of-special-angles]
    check: { value: shown(1) }
  - id: depression-angle-from-vertical
    title: 俯角是视线与哪条线的夹角
    aliases: [仰角俯角]
    problem: 从高出海面 $60\,\text{m}$ 的灯塔顶端看一条小船，俯角是 $30^\circ$。求小船到灯塔的水平距离。
    wrongWork: 视线与灯塔的夹角是 $30^\circ$，距离是 $60\tan30^\circ=20\sqrt{3}$（m）。
    wrongAnswer: $20\sqrt{3}\,\text{m}$
    errorAnalysis: 把俯角标在了视线与竖直的灯塔之间。俯角从水平线量起，画图时它在这个直角三角形的外面。
    correctSolution: |-
      过塔顶画水平线，由内错角相等，视线与海面的夹角是 $30^\circ$。
      设水平距离为 $d\,\text{m}$，则 $\tan30^\circ=\frac{60}{d}$。
      $d=60\div\frac{\sqrt{3}}{3}=60\sqrt{3}$。
    answer: $60\sqrt{3}\,\text{m}$
    solutionFigure:
      about: 塔顶的水平线与视线成 30 度角，视线与海面也成 30 度角
      points: { _T: [0, 60], _B: [0, 0], _S: '[60/tan(30), 0]', _H: [80, 60] }
      draw: [polygon _T _B _S, segment _T _H dashed, right _T _B _S, angle _S _T _H "30^\circ", angle _T _S _B "30^\circ", length _B _T "60", length _B _S "d"]
    points: [elevation-and-depression]
    check:
      value: meet([0, shown(1)], polar([0, shown(1)], 1, -shown(2)), [0, 0], [1, 0])[0]
  - id: instrument-height-left-out
    title: 用测角仪测旗杆的高
    aliases: [仰角测高]
    problem: 在离旗杆底部 $12\,\text{m}$ 的平地上，用高 $1.5\,\text{m}$ 的测角仪测得旗杆顶端的仰角为 $37^\circ$。求旗杆的高（取 $\tan37^\circ\approx0.75$）。
    wrongWork: 旗杆的高是 $12\tan37^\circ\approx9$（m）。
    wrongAnswer: 约 $9\,\text{m}$
    errorAnalysis: 仰角的顶点在测角仪上，不在地面上。直角三角形的竖直边只是旗杆高出测角仪的那一段。
    correctSolution: |-
      旗杆高出测角仪约 $12\times0.75=9$（m）。
      加上测角仪的高，旗杆高约 $9+1.5=10.5$（m）。
    answer: 约 $10.5\,\text{m}$
    points: [elevation-and-depression]
    check:
      where: shown(4)
      value: meet([0, shown(2)], polar([0, shown(2)], 1, shown(3)), [shown(1), 0], [shown(1), 1])[1]
      within: 0.05
  - id: gradient-taken-as-sine
    title: 沿斜坡前进时上升的高度
    aliases: [坡度, 坡比]
    problem: 沿坡度为 $1:2$ 的斜坡向上走了 $10\,\text{m}$，求上升的高度。
    wrongWork: 高度与路程的比是 $1:2$，所以上升了 $5\,\text{m}$。
    wrongAnswer: $5\,\text{m}$
    errorAnalysis: 坡度是铅直高度与水平宽度的比，即坡角的正切。沿坡面走的 $10\,\text{m}$ 是斜边，不是水平宽度。
    correctSolution: |-
      设上升 $h\,\text{m}$，则水平前进 $2h\,\text{m}$。
      $h^2+(2h)^2=10^2$，即 $h^2=20$。
      $h=2\sqrt{5}$。
    answer: $2\sqrt{5}\,\text{m}$
    points: [gradient-of-a-slope]
    check:
      value: cut([0, 0], [1, shown(1)], [0, 0], shown(2))[1][1]
  - id: hypotenuse-multiplied-by-sine
    title: 已知对边和正弦求斜边
    aliases: [解直角三角形, 乘除颠倒]
    problem: 在 $\triangle ABC$ 中，$\angle C=90^\circ$，$BC=6$，$\sin A=\frac{2}{3}$。求 $AB$。
    wrongWork: $AB=BC\cdot\sin A=6\times\frac{2}{3}=4$。
    wrongAnswer: $4$
    errorAnalysis: 斜边乘正弦得到的是对边，求斜边应当用除法。先写出定义式再变形就不会颠倒；算出的斜边比直角边还短，也说明错了。
    correctSolution: |-
      $\because\sin A=\frac{BC}{AB}$，
      $\therefore AB=6\div\frac{2}{3}=9$。
    answer: $9$
    points: [solving-right-triangles]
    check:
      let: { C: [0, 0], B: [0, 6], A: 'meet(B, polar(B, 1, -asin(2/3)), C, [1, 0])' }
      where: shown(3)
      value: 'dist(A, B)'
  - id: tangent-ratio-taken-as-lengths
    title: 把正切值的分子、分母当成边长
    aliases: [解直角三角形, 设k法]
    problem: 在 $\triangle ABC$ 中，$\angle C=90^\circ$，$\tan A=\frac{5}{12}$，$AB=26$。求 $\triangle ABC$ 的面积。
    wrongWork: 由正切的定义，$BC=5$，$AC=12$，面积是 $\frac{1}{2}\times5\times12=30$。
    wrongAnswer: $30$
    errorAnalysis: 正切值只给出两条直角边的比。直角边是 $5$ 和 $12$ 时斜边是 $13$，与已知不符；错解根本没有用到斜边的长。
    correctSolution: |-
      设 $BC=5k$，$AC=12k$，由勾股定理得 $AB=13k$。
      由 $13k=26$，得 $k=2$。
      $\therefore BC=10$，$AC=24$。
      $\therefore S_{\triangle ABC}=\frac{1}{2}\times10\times24=120$。
    answer: $120$
    points: [solving-right-triangles, tangent-of-acute-angle]
    check:
      let: { A: [0, 0], B: 'polar(A, 26, atan(5/12))', C: 'foot(B, A, [1, 0])' }
      where: shown(4)
      value: 'area(A, B, C)'
  - id: two-sides-and-opposite-angle-one-case
    title: 已知两边和一边的对角解三角形
    aliases: [解直角三角形, 化斜为直, 高在三角形外]
    problem: 在 $\triangle ABC$ 中，$\angle B=30^\circ$，$AB=8$，$AC=5$。求 $BC$。
    wrongWork: 作高 $AD$，则 $AD=4$，$BD=4\sqrt{3}$，$CD=3$，所以 $BC=4\sqrt{3}+3$。
    wrongAnswer: $4\sqrt{3}+3$
    errorAnalysis: 两边和其中一边的对角不能确定三角形。$AC$ 比高长、比 $AB$ 短，点 $C$ 在垂足的两侧各有一个位置。
    correctSolution: |-
      作 $AD$ 垂直于直线 $BC$，垂足为 $D$。
      $AD=8\sin30^\circ=4$，$BD=8\cos30^\circ=4\sqrt{3}$。
      点 $C$ 到垂足的距离是 $\sqrt{5^2-4^2}=3$。
      ①点 $C$ 在 $BD$ 的延长线上，$BC$ 的长是 $4\sqrt{3}+3$。
      ②点 $C$ 在线段 $BD$ 上，$BC$ 的长是 $4\sqrt{3}-3$。
    solutionFigure:
      about: 角 B 是 30 度，AD 是高，C₁、C₂ 在 D 的两侧，到 A 的距离都是 5
      points: { B: [0, 0], A: 'polar(B, 8, 30)', D: '[A[0], 0]', C1: '[A[0]+3, 0]', C2: '[A[0]-3, 0]' }
      draw: [polygon A B C1, segment A C2 accent, segment A D dashed, right A D C1, angle A B D "30^\circ", length A B "8", length A C1 "5"]
    answer: $4\sqrt{3}+3$ 或 $4\sqrt{3}-3$
    points: [solving-triangles-by-altitude]
    check:
      let: { B: [0, 0], A: 'polar(B, 8, 30)', Cs: 'cut(B, [1, 0], A, 5)', C: 'pick(...Cs)' }
      where: shown(3) && shown(4)
      value: 'Cs.map(P => dist(B, P))'
  - id: baseline-taken-as-a-leg
    title: 两次测仰角时前进的距离
    aliases: [解直角三角形, 母子型, 测高]
    problem: 如图，在水平地面上的 $C$ 处测得塔顶 $A$ 的仰角为 $30^\circ$，向塔前进 $20\,\text{m}$ 到 $D$ 处，测得仰角为 $60^\circ$。求塔高 $AB$。
    figure:
      about: 塔 AB 在右，C、D 在左，两处的仰角分别是 30 度和 60 度
      points: { C: [0, 0], D: [20, 0], A: 'meet(C, polar(C, 1, 30), D, polar(D, 1, 60))', B: 'foot(A, C, D)' }
      draw: [segment C B, segment A B accent, segment C A D, right A B C, angle A C B "30^\circ", angle A D B "60^\circ", length C D "20"]
    wrongWork: $AB=20\tan60^\circ=20\sqrt{3}$，塔高 $20\sqrt{3}\,\text{m}$。
    wrongAnswer: $20\sqrt{3}\,\text{m}$
    errorAnalysis: 前进的距离 $CD$ 是两条水平直角边的差，不是 $\text{Rt}\triangle ABD$ 的边。用三角函数之前，先确认这条边在不在这个直角三角形中。
    correctSolution: |-
      $\because\angle CAD=60^\circ-30^\circ=30^\circ$，$\therefore\angle CAD=\angle C$。
      $\therefore AD=CD=20$。
      在 $\text{Rt}\triangle ABD$ 中，$AB=20\sin60^\circ=10\sqrt{3}$。
      塔高 $10\sqrt{3}\,\text{m}$。
    answer: $10\sqrt{3}\,\text{m}$
    points: [method-two-right-triangles, elevation-and-depression]
    check:
      where: 'near(angle(A, C, B), shown(3)) && near(dist(C, D), shown(4)) && near(angle(A, D, B), shown(6))'
      value: 'dist(A, B)'
