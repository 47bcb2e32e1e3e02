/** `{image}` in a body becomes the path of the item's image. */
export const NEWS_ITEMS = [
  {
    title: 'The mobile clinic reaches its tenth village',
    domain: 'health',
    ageDays: 2,
    body: `<p>At seven in the morning, forty people were already waiting under the neem tree. Until this week, the nearest nurse was <strong>a three-hour walk away</strong>.</p>
<h2>One day at the clinic</h2>
<p>Two nurses and a midwife travel with the van and return every second week. On their first visit they gave:</p>
<ul><li>62 consultations, half of them for children</li><li>28 vaccinations</li><li>9 prenatal check-ups</li></ul>
<blockquote><p>“My first two children were born before I had seen a midwife. This time, she knows my name.” Aïssata, 27</p></blockquote>
<img src="{image}" alt="Families arriving at the clinic" />
<h2>What comes next</h2>
<ol><li>A solar refrigerator for vaccines</li><li>Training for two health workers in each village</li></ol>
<p>Nurses who would like to volunteer can <a href="mailto:contact@example.org">write to the team</a>.</p>`,
  },
  {
    title: 'Girls’ league opens its second season',
    domain: 'sport',
    ageDays: 8,
    body: `<p>Twelve teams kicked off on Saturday, four more than last year. Every player received boots, a shirt and a place in the homework club.</p>
<h2>School comes first</h2>
<p>To play at the weekend, a girl must have been in class all week. Of last season’s 128 players, <strong>124 moved up a year</strong>.</p>
<blockquote><p>“My father said football was for boys. Now he keeps the score.” Mariam, goalkeeper</p></blockquote>`,
  },
  {
    title: 'A night of music for the diaspora in Lyon',
    domain: 'culture',
    ageDays: 22,
    body: `<p>Three hundred people came to hear kora, balafon and a children’s choir singing in Bambara, Wolof and French.</p>
<p>The musicians played without a fee and volunteers cooked, so every ticket went to the general fund. Thank you to all who came.</p>`,
  },
  {
    title: 'Une nouvelle bibliothèque à l’école de Thiès',
    domain: 'education',
    ageDays: 47,
    body: `<p>Les 420 élèves de l’école disposent désormais d’une salle de lecture et de <strong>1 800 livres</strong>, en français et en wolof.</p>
<h2>Construite par le quartier</h2>
<p>Les parents ont monté les étagères, et deux enseignantes assurent le prêt chaque après-midi.</p>`,
  },
  {
    title: 'Drinking water arrives after the floods',
    domain: 'humanitarian',
    ageDays: 88,
    body: `<p>When the river left its bed, 600 families lost their wells along with their harvest. Our first truck arrived two days later.</p>
<h2>Delivered in the first week</h2>
<ul><li>90,000 litres of drinking water</li><li>600 hygiene kits</li><li>1,200 mosquito nets</li></ul>
<p>The team stays until every well has been cleaned and tested.</p>`,
  },
  {
    title: 'First harvest at the market gardens',
    domain: 'food',
    ageDays: 120,
    body: `<p>Eighty women picked their first onions and tomatoes of the dry season. Drip lines let them use half as much water as watering cans did.</p>
<p>A third of the crop goes to the school canteen. The cooperative sells the rest and saves for next year’s seed.</p>`,
  },
];
