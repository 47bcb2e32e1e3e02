const SPENDING = [
  ['Water', 34],
  ['Health', 22],
  ['Education', 17],
  ['Food and relief', 13],
  ['Sport and culture', 6],
  ['Administration', 8],
];

export function listSampleReports(year) {
  return [
    {
      title: `Annual report ${year}`,
      periodLabel: `Jan–Dec ${year}`,
      ageDays: 4,
      summary:
        'The mobile clinic doubled its route, three boreholes reached water, and the girls’ league completed its first season.',
      shares: SPENDING,
    },
    {
      title: 'Water programme review',
      periodLabel: String(year),
      ageDays: 35,
      summary:
        'Every pump was inspected twice. Each village committee now holds a repair fund and has two trained mechanics.',
      shares: [
        ['Drilling', 48],
        ['Solar pumps', 31],
        ['Training', 12],
        ['Water testing', 9],
      ],
    },
    {
      title: 'Half-year report',
      periodLabel: `Jan–Jun ${year}`,
      ageDays: 170,
      summary:
        'Work began on the wells and the market gardens before the rains, on schedule and within budget.',
      shares: SPENDING,
    },
    {
      title: `Annual report ${year - 1}`,
      periodLabel: `Jan–Dec ${year - 1}`,
      ageDays: 365,
      summary:
        'Members in nine countries funded our first clinic van and two school canteens.',
      shares: SPENDING,
    },
  ];
}
