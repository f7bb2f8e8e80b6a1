id: projections-and-views
number: 33
grade: 9
term: 2
title: 投影与视图
english: Projections and views
sections:
  '33.1': 投影
  '33.2': 三视图
points:
  - id: parallel-projection
    section: '33.1'
    title: 投影与平行投影
    english: Projection and parallel projection
    aliases: [太阳光下的影子, 影长, 投影线, 投影面, 日晷]
    definition: 光线照射物体，在某个平面上得到的影子叫作物体的投影，照射光线叫作投影线，投影所在的平面叫作投影面。由平行光线形成的投影叫作平行投影。
    figure: &parallel-projection-figure
      about: 平行的阳光下，竖直的 AB 和 DE 的影子分别是 BC 和 EF
      points: { A: [0, 4.5], B: [0, 0], C: [3.6, 0], D: [5.4, 2], E: [5.4, 0], F: [7, 0] }
      draw: ['segment (-0.6,0) (7.8,0) thin', segment A B, segment D E, segment B C accent, segment E F accent, segment A C dashed, segment D F dashed, right A B C, right D E F]
      facts: [AC \parallel DF]
    keyPoints:
      - 太阳光可以看成平行光线，阳光下的影子是平行投影。
      - 同一时刻、同一地点，竖直物体在水平地面上的影子方向相同，物高与影长成正比例。
      - 在我国北方，一天中影子大致由西经北转向东，先变短再变长。
      - 时刻不同，或者影子有一部分落在墙上时，不能直接套用比例。
    example: |-
      如图，同一时刻，$2$ 米高的标杆 $DE$ 影长 $1.6$ 米，树 $AB$ 影长 $3.6$ 米，求树高。
      由 $\triangle ABC\backsim\triangle DEF$，得 $\frac{AB}{3.6}=\frac{2}{1.6}$。
      解得 $AB=4.5$，树高 $4.5$ 米。
    exampleFigure: *parallel-projection-figure
    formulas: [height-shadow-proportion]
  - id: central-projection
    section: '33.1'
    title: 中心投影
    english: Central projection
    aliases: [路灯下的影子, 灯光下的影子, 点光源, 皮影]
    definition: 由同一点（点光源）发出的光线形成的投影叫作中心投影，如物体在路灯下的影子。
    figure: &central-projection-figure
      about: 路灯 P 在点 O 的正上方，人 AB 的影子是 BC
      points: { P: [0, 4.8], O: [0, 0], B: [4, 0], A: [4, 1.6], C: [6, 0] }
      draw: ['segment (-0.6,0) (6.8,0) thin', segment P O, segment A B, segment B C accent, segment P C dashed, right P O B, right A B C, dot P]
    keyPoints:
      - 光源、物体上的点和它的影子在同一条直线上，作出两条这样的直线，交点就是光源。
      - 这些直线相交的是中心投影，互相平行的是平行投影。
      - 同一个人在水平地面上离路灯越远，影子越长；物高与影长一般不成正比例。
      - 用相似计算时，大三角形的底是灯杆底部到影子顶端的距离，其中包含影长。
    example: |-
      如图，身高 $1.6$ 米的人站在离灯杆 $4$ 米的 $B$ 处，影长 $BC=2$ 米，求灯高 $PO$。
      由 $\triangle CAB\backsim\triangle CPO$，得 $\frac{1.6}{PO}=\frac{2}{2+4}$。
      解得 $PO=4.8$，灯高 $4.8$ 米。
    exampleFigure: *central-projection-figure
    examExample: |-
      如图，身高 $1.6\,\text{m}$ 的人站在水平地面上的 $B$ 处，在路灯 $P$ 下的影长 $BC=2\,\text{m}$。他背向灯杆沿直线走 $3\,\text{m}$ 到 $E$ 处，影长 $EF=3\,\text{m}$。
      （1）求 $OB$ 的长；
      （2）求路灯的高 $PO$。
      解：（1）$\because AB\parallel PO$，$DE\parallel PO$，
      $\therefore\triangle CAB\backsim\triangle CPO$，$\triangle FDE\backsim\triangle FPO$。
      $\therefore\frac{AB}{PO}=\frac{BC}{OC}$，$\frac{DE}{PO}=\frac{EF}{OF}$。
      $\because AB=DE$，$\therefore\frac{BC}{OC}=\frac{EF}{OF}$。
      设 $OB=x$ 米，则 $\frac{2}{x+2}=\frac{3}{x+6}$。
      解得 $x=6$。经检验，它是原方程的解，且符合题意。
      答：$OB$ 长 $6\,\text{m}$。
      （2）由 $\frac{1.6}{PO}=\frac{2}{8}$，得 $PO=6.4$。
      答：路灯高 $6.4\,\text{m}$。
    examFigure:
      about: 路灯 P 在 O 的正上方，人 AB 的影子是 BC，走远后人 DE 的影子是 EF
      points: { O: [0, 0], P: [0, 6.4], B: [6, 0], A: [6, 1.6], C: [8, 0], E: [9, 0], D: [9, 1.6], F: [12, 0] }
      draw: [segment O F thin, segment P O, segment A B C accent, segment D E F accent, segment C P F dashed, right P O B, dot P]
  - id: orthographic-projection
    section: '33.1'
    title: 正投影
    english: Orthographic projection
    aliases: [垂直投影, 线段的正投影]
    definition: 投影线垂直于投影面的平行投影叫作正投影。
    figure: &segment-projection
      about: 倾斜的线段 AB 的正投影是 A′B′，AB 与投影面的夹角是 α
      points: { A: [0, 1.6], B: 'polar(A, 6, 30)', Ap: [0, 0], Bp: 'foot(B, Ap, [1, 0])', _H: 'foot(A, B, Bp)' }
      draw: ['segment (-1,0) (6.2,0) thin', segment A B, segment Ap Bp accent, segment A Ap dashed, segment B Bp dashed, segment A _H dashed, angle B A _H "\alpha", right A Ap Bp, right B Bp Ap]
    keyPoints:
      - 线段平行于投影面时，正投影与它等长；倾斜时变短；垂直时成为一个点。
      - 平面图形平行于投影面时，正投影与它全等；倾斜时形状、大小改变；垂直时成为线段。
      - 画物体的正投影时，让主要的面平行于投影面，就能反映它的真实形状。
      - 正投影不会比原线段长，但斜射阳光下的影子可以比物体长。
    example: |-
      如图，$AB=6$，它与投影面成 $30^\circ$ 角，求正投影的长。
      过点 $A$ 作 $BB'$ 的垂线，所得直角三角形的水平直角边与 $A'B'$ 等长。
      $A'B'=6\cos30^\circ=3\sqrt3$。
    exampleFigure: *segment-projection
    formulas: [segment-projection-length]
  - id: three-views
    section: '33.2'
    title: 三视图
    english: The three views
    aliases: [主视图, 正视图, 俯视图, 左视图, 侧视图, 视图]
    definition: 从某一方向观察物体所看到的平面图形叫作视图，它可以看成物体的正投影。由前向后得到主视图，由上向下得到俯视图，由左向右得到左视图，合称三视图。
    figure:
      about: 竖放圆柱的三视图：主视图和左视图是矩形，俯视图是圆
      points: { _O: [1.2, -2.4] }
      draw: ['polygon (0,0) (2.4,0) (2.4,3) (0,3)', 'polygon (4.4,0) (6.8,0) (6.8,3) (4.4,3)', circle _O 1.2, 'label (1.2,-0.55) "\text{主视图}"', 'label (5.6,-0.55) "\text{左视图}"', 'label (1.2,-4.2) "\text{俯视图}"']
    keyPoints:
      - 三个投影面两两垂直，分别叫作正面、水平面和侧面。
      - 主视图反映长和高，俯视图反映长和宽，左视图反映宽和高。
      - 球的三视图都是圆；正放的正方体，三视图都是正方形。
      - 竖放的圆柱，三视图是两个矩形和一个圆；尖朝上的圆锥，三视图是两个等腰三角形和一个带圆心的圆。
      - 同一个物体摆放方式不同，三视图也可能不同。
    example: |-
      一个竖放的圆柱，底面半径为 $2$，高为 $5$，说出它的三视图。
      主视图和左视图都是宽 $4$、高 $5$ 的矩形。
      俯视图是半径为 $2$ 的圆。
  - id: drawing-three-views
    section: '33.2'
    title: 画物体的三视图
    english: Drawing the three views
    aliases: [长对正高平齐宽相等, 三视图的画法, 实线与虚线, 三视图怎么画]
    definition: 画三视图时，俯视图在主视图的正下方，左视图在主视图的正右方，并且做到主、俯视图长对正，主、左视图高平齐，左、俯视图宽相等。
    figure:
      about: 长 5、宽 2、高 3 的长方体的三视图，长对正，高平齐，宽相等
      points: { _A: [0, 0], _B: [5, 0], _C: [5, 3], _D: [0, 3] }
      draw: [polygon _A _B _C _D shaded, 'polygon (6.4,0) (8.4,0) (8.4,3) (6.4,3) shaded', 'polygon (0,-1.4) (5,-1.4) (5,-3.4) (0,-3.4) shaded', 'label (2.5,1.5) "\text{主视图}"', 'label (7.4,1.5) "\text{左视图}"', 'label (2.5,-2.4) "\text{俯视图}"', 'segment _A (0,-1.4) dashed', 'segment _B (5,-1.4) dashed', 'segment _B (6.4,0) dashed', 'segment _C (6.4,3) dashed', 'label (2.5,3.6) "\text{长}"', 'label (-0.7,1.5) "\text{高}"', 'label (7.4,3.6) "\text{宽}"', 'label (-0.7,-2.4) "\text{宽}"']
    keyPoints:
      - 先确定正面并画出主视图，再对齐画出俯视图和左视图。
      - 看得见的轮廓线画实线，被挡住的轮廓线画虚线，虚线与实线重合时只画实线。
      - 画组合体时，先分成几个基本几何体，再按它们的相对位置拼起来。
      - 物体的宽在俯视图中是竖着量的，在左视图中是横着量的。
    example: |-
      长方体的主视图长 $5$、高 $3$，俯视图的面积是 $10$，左视图应画多大？
      由长对正，俯视图的长是 $5$，所以宽是 $10\div5=2$。
      由高平齐、宽相等，左视图是宽 $2$、高 $3$ 的矩形。
  - id: solids-from-views
    section: '33.2'
    title: 由三视图想象物体形状
    english: Reading a solid from its views
    aliases: [三视图还原, 由三视图判断几何体, 小正方体的个数, 俯视图标数法]
    definition: 根据主视图、俯视图和左视图分别想象物体的前面、上面和左面，再把它们综合起来，可以推断物体的形状。
    figure: &solids-from-views-figure
      about: 主视图左列两层、右列一层；左视图左列两层、右列一层；俯视图后排两格、前排左边一格
      points: { _O: [0, 0] }
      draw: ['polygon _O (2,0) (2,1) (1,1) (1,2) (0,2)', 'segment (0,1) (1,1) (1,0)', 'polygon (3,0) (5,0) (5,1) (4,1) (4,2) (3,2)', 'segment (3,1) (4,1) (4,0)', 'polygon (6,0) (7,0) (7,1) (8,1) (8,2) (6,2)', 'segment (6,1) (7,1) (7,2)', 'label (1,-0.5) "\text{主视图}"', 'label (4,-0.5) "\text{左视图}"', 'label (7,-0.5) "\text{俯视图}"']
    keyPoints:
      - 对常见的几何体，两个视图是矩形时想柱体，两个是三角形时想锥体，再由第三个视图确定底面。
      - 数小正方体时，在俯视图的每一格里写上层数：主视图给出每一列的最高层数，左视图给出每一排的最高层数。
      - 左视图的左边对应物体的后排，右边对应前排。
      - 视图有时不能唯一确定物体，想出形状后要回头核对每个视图。
    example: |-
      如图是一些相同的小正方体搭成的物体的三视图，共用了几个小正方体？
      俯视图有 $3$ 格。由主视图，右列只有 $1$ 层；由左视图，前排只有 $1$ 层。
      所以只有左后方那一格是 $2$ 层，共 $2+1+1=4$ 个。
    exampleFigure: *solids-from-views-figure
    examExample: |-
      用相同的小正方体搭一个物体，它的主视图和俯视图如图。所用小正方体的个数最少和最多分别是（　　）
      A．$6$，$11$
      B．$8$，$11$
      C．$8$，$15$
      D．$9$，$11$
      解：俯视图从左到右三列各有 $2$，$2$，$1$ 格，每格至少 $1$ 层。
      由主视图，这三列的最高层数依次是 $3$，$2$，$1$。
      最少：每列只有一格达到最高，其余是 $1$ 层，
      共 $(3+1)+(2+1)+1=8$（个）。
      最多：每格都达到所在列的最高层数，
      共 $3\times2+2\times2+1=11$（个）。选 B。
    examFigure:
      about: 主视图从左到右三列的高是 3、2、1；俯视图后排三格，前排左边两格
      points: { _O: [0, 0] }
      draw:
        - polygon _O (3,0) (3,1) (2,1) (2,2) (1,2) (1,3) (0,3)
        - segment (0,2) (1,2) (1,0)
        - segment (0,1) (2,1) (2,0)
        - polygon (4.5,0) (6.5,0) (6.5,1) (7.5,1) (7.5,2) (4.5,2)
        - segment (4.5,1) (6.5,1) (6.5,2)
        - segment (5.5,0) (5.5,2)
        - label (1.5,-0.6) "\text{主视图}"
        - label (6,-0.6) "\text{俯视图}"
  - id: measuring-solids-from-views
    section: '33.2'
    title: 由三视图求表面积和体积
    english: Surface area and volume from views
    aliases: [三视图的计算, 三视图与展开图, 圆柱的侧面积, 立体模型, 圆锥体积]
    definition: 先由三视图确定几何体的形状和尺寸，再画出它的展开图求表面积，或用体积公式求体积。
    keyPoints:
      - 直棱柱和圆柱的侧面展开图是矩形，侧面积等于底面周长乘高，体积等于底面积乘高。
      - 竖放的圆锥，主视图是等腰三角形：底边是底面直径，腰是母线，底边上的高是圆锥的高。圆锥的体积是底面积乘高的 $\frac13$。
      - 表面积是侧面积加上所有底面的面积；无盖的容器要少算一个面。
      - 视图上标出的圆的宽度是直径，代入公式前先化成半径。
    example: |-
      一个几何体的三视图如图，主视图和左视图都是底为 $10$、高为 $12$ 的等腰三角形，求它的表面积。
      它是底面半径为 $5$、高为 $12$ 的圆锥，母线长为 $\sqrt{5^2+12^2}=13$。
      侧面积为 $\pi\times5\times13=65\pi$，底面积为 $25\pi$。
      表面积为 $65\pi+25\pi=90\pi$。
    exampleFigure:
      about: 主视图和左视图是相同的等腰三角形，俯视图是带圆心的圆
      points: { _O: [31, 5] }
      draw: ['polygon (0,0) (10,0) (5,12)', 'polygon (13,0) (23,0) (18,12)', circle _O 5, dot _O, 'label (5,-2.4) "\text{主视图}"', 'label (18,-2.4) "\text{左视图}"', 'label (31,-2.4) "\text{俯视图}"']
    formulas: [cylinder-area-and-volume, cone-surface-area]
formulas:
  - id: segment-projection-length
    category: geometry
    name: 线段正投影的长
    english: Length of an orthographic projection
    aliases: [正投影长度]
    latex: A'B'=AB\cos\alpha
    conditions: $0^\circ<\alpha<90^\circ$。线段平行于投影面时投影与它等长，垂直时投影是一个点。
    variables: { AB: 线段的长, "A'B'": 正投影的长, '\alpha': 线段与投影面所成的角 }
    figure: *segment-projection
    check:
      let: { t: 'real(2, 88)', A: '[0, real(1, 5)]', B: 'polar(A, real(1, 9), t)', Ap: 'foot(A, [0, 0], [1, 0])', Bp: 'foot(B, [0, 0], [1, 0])' }
      means: { '\alpha': t }
  - id: cylinder-area-and-volume
    category: geometry
    name: 圆柱的表面积和体积
    english: Surface area and volume of a cylinder
    aliases: [圆柱侧面积, 圆柱全面积, 圆柱体积公式]
    latex: \begin{gathered}S=2\pi rh+2\pi r^2\\V=\pi r^2h\end{gathered}
    conditions: $r>0$，$h>0$。表面积包括侧面积 $2\pi rh$ 和上、下两个底面。
    variables: { S: 表面积, V: 体积, r: 底面半径, h: 高 }
    figure:
      about: 底面半径为 r、高为 h 的圆柱
      points: { _O: [0, 0], _P: [0, 4], _A: [-2, 0], _B: [2, 0], _C: [2, 4], _D: [-2, 4] }
      draw: [ellipse _P 2 0.8, ellipse _O 2 0.8 180 360, ellipse _O 2 0.8 0 180 dashed, segment _A _D, segment _B _C, segment _P _C accent, dot _P, 'label (0.8,4.35) "r"', length _B _C "h"]
    check:
      let: { r: 'real(1, 9)', h: 'real(1, 9)', Q: 'polar([0, 0], r, 0.001)', rim: '360000 * dist([r, 0], Q)', base: '360000 * area([0, 0], [r, 0], Q)', S: 'rim * h + base + base', V: 'base * h' }
