/** `fundedPercent` is how much of the goal the seeded donations reach. */
export const PROJECT_CATALOG = [
  {
    title: 'Solar wells for Podor',
    summary:
      'Six villages walk two hours for water. Three solar boreholes will bring it to their doorstep.',
    body: '<p>In the dry season, the hand-dug wells north of Podor turn brackish, and women and children walk to the river twice a day.</p><h2>What your donation pays for</h2><ul><li>Three boreholes, each with a solar pump</li><li>Three 20,000-litre tanks and nine standpipes</li><li>Training for the village committees that will maintain them</li></ul><p>Each committee collects a small monthly fee, so that <strong>repairs never depend on a new donation</strong>.</p>',
    domain: 'water',
    status: 'ongoing',
    featured: true,
    goalMinor: 2_500_000,
    currency: 'EUR',
    locationText: 'Podor, Senegal',
    ageDays: 300,
    fundedPercent: 73,
    updates: [
      {
        ageDays: 4,
        title: 'Water at 62 metres',
        body: 'The first borehole reached the aquifer. The regional laboratory has confirmed that the water is safe to drink.',
        imageCount: 2,
      },
      {
        ageDays: 59,
        title: 'The village committee is trained',
        body: 'Twelve volunteers, seven of them women, learned to service the pump and keep the accounts.',
      },
      {
        ageDays: 210,
        title: 'Three sites are chosen',
        body: 'A hydrogeologist surveyed the area, and the village chiefs agreed on the sites.',
        imageCount: 1,
      },
    ],
  },
  {
    title: 'Three classrooms in Ségou',
    summary:
      'Today 140 pupils share one straw shelter. We are building three classrooms that stay cool and dry.',
    body: '<p>Lessons stop whenever it rains. Local masons are building three vaulted classrooms in compressed earth brick.</p><h2>The plan</h2><ul><li>Three classrooms of 45 seats</li><li>Separate latrines for girls and boys</li><li>Desks made by the town’s carpentry school</li></ul>',
    domain: 'education',
    status: 'ongoing',
    featured: true,
    goalMinor: 1_800_000,
    currency: 'EUR',
    locationText: 'Ségou, Mali',
    ageDays: 320,
    fundedPercent: 51,
    updates: [
      {
        ageDays: 12,
        title: 'The first roof is on',
        body: 'The youngest pupils will move in after the holidays.',
        imageCount: 1,
      },
      {
        ageDays: 95,
        title: '18,000 bricks pressed',
        body: 'Parents took turns at the press every Saturday for two months.',
      },
    ],
  },
  {
    title: 'A clinic for Natitingou',
    summary:
      'A mobile clinic brings prenatal care and vaccines to fourteen villages of the Atakora hills.',
    body: '<p>The nearest maternity ward is 40 km away. A midwife and two nurses now visit each village twice a month.</p><p>Donations pay for <strong>medicines, fuel and a solar vaccine refrigerator</strong>. The district pays the salaries.</p>',
    domain: 'health',
    status: 'ongoing',
    featured: true,
    goalMinor: 8_000_000,
    currency: 'XOF',
    locationText: 'Natitingou, Benin',
    ageDays: 340,
    fundedPercent: 38,
    updates: [
      {
        ageDays: 9,
        title: 'The tenth village joins the round',
        body: 'The team has held 620 consultations since the first visit.',
        imageCount: 1,
      },
    ],
  },
  {
    title: 'Market gardens in Kaya',
    summary:
      'Eighty displaced women grow vegetables all year on two irrigated hectares.',
    body: '<p>The town has lent the land for ten years. We supply the fence, drip irrigation, seeds and an agronomist’s advice.</p><p>Each family keeps what it needs and sells the rest at the market.</p>',
    domain: 'food',
    status: 'ongoing',
    goalMinor: 4_500_000,
    currency: 'XOF',
    locationText: 'Kaya, Burkina Faso',
    ageDays: 240,
    fundedPercent: 64,
    updates: [
      {
        ageDays: 21,
        title: 'First harvest of onions',
        body: 'The cooperative sold 1.2 tonnes and opened a savings account.',
        imageCount: 1,
      },
    ],
  },
  {
    title: 'Girls’ football league',
    summary:
      'Eight school teams, trained coaches, and homework help after every practice.',
    body: '<p>Girls who play in the league commit to staying in school. A season costs kit, transport, referees and one tutor for each team.</p>',
    domain: 'sport',
    status: 'ongoing',
    goalMinor: 600_000,
    currency: 'EUR',
    locationText: 'Bouaké, Côte d’Ivoire',
    ageDays: 180,
    fundedPercent: 27,
    updates: [
      {
        ageDays: 8,
        title: 'The second season opens',
        body: 'Two new schools have joined, which brings the league to 160 players.',
        imageCount: 1,
      },
    ],
  },
  {
    title: 'Flood relief kits in Niamey',
    summary:
      'Stocking 500 family kits before the river rises, so that help arrives on the first day.',
    body: '<p>The Niger floods the Harobanda district almost every August.</p><h2>One kit holds</h2><ul><li>A tarpaulin, mats and two mosquito nets</li><li>Water treatment for a month</li><li>Soap and a solar lamp</li></ul>',
    domain: 'humanitarian',
    status: 'planned',
    goalMinor: 10_000_000,
    currency: 'XOF',
    locationText: 'Niamey, Niger',
    ageDays: 30,
    fundedPercent: 6,
    updates: [],
  },
  {
    title: 'Kora workshops for the diaspora',
    summary:
      'Forty children in Lyon learned the kora and the stories that go with it.',
    body: '<p>Two griots taught every Wednesday for a school year. The twelve instruments, made in Ziguinchor, now belong to the neighbourhood’s lending library.</p>',
    domain: 'culture',
    status: 'completed',
    goalMinor: 400_000,
    currency: 'EUR',
    locationText: 'Lyon, France',
    ageDays: 420,
    fundedPercent: 104,
    updates: [
      {
        ageDays: 22,
        title: 'A full hall for the closing concert',
        body: 'Three hundred people came to hear the children play. Thank you to every donor.',
        imageCount: 2,
      },
    ],
  },
];
