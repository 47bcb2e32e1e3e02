export const ENGLISH_PAGES = [
  {
    slug: 'who-we-are',
    title: 'Who we are',
    body: `<p><strong>Yiriwa</strong> means “to make grow” in Bambara. We are a foundation that works for development, solidarity and well-being in Africa.</p>
<h2>Here and in the diaspora</h2>
<p>We began as a group of friends in Dakar, Bamako and Lyon who sent money home and hoped to make it last. Today our members live on three continents.</p>
<blockquote><p>Every project starts with a request from the community that will run it.</p></blockquote>`,
  },
  {
    slug: 'what-we-do',
    title: 'What we do',
    body: `<p>We act in humanitarian aid, education, health, sport and culture.</p>
<ul><li><strong>Water:</strong> wells and solar pumps that villages maintain themselves</li><li><strong>Food:</strong> market gardens, school canteens and emergency parcels</li><li><strong>Education:</strong> classrooms, books and scholarships</li><li><strong>Health:</strong> mobile clinics and prenatal care</li><li><strong>Sport and culture:</strong> leagues and festivals that bring people together</li></ul>`,
  },
  {
    slug: 'commitments',
    title: 'Our commitments',
    body: `<h2>Transparency</h2><p>Each project shows what it has raised and spent. Our activity reports are open to everyone.</p>
<h2>Respect for cultures</h2><p>We work in local languages, with local partners, and at their invitation.</p>
<h2>Equal opportunities</h2><p>Our help does not depend on gender, origin, religion or disability.</p>`,
  },
  {
    slug: 'faq',
    title: 'Questions',
    body: `<p>Answers to what donors and members ask most.</p>
<h2>Do I need an account to donate?</h2><p>No. Your name and e-mail address are enough, and your receipt arrives by e-mail.</p>
<h2>Which currencies can I give in?</h2><p>Euros or CFA francs. Both count towards any project, at the fixed rate of 655.957 F CFA to the euro.</p>
<h2>Can I give anonymously?</h2><p>Yes. The donation wall then shows “Anonymous” instead of your name.</p>
<h2>How long does a membership last?</h2><p>Twelve months. If you renew early, the new year is added to the current one.</p>
<h2>Does the app work without a connection?</h2><p>Your card, your downloaded reports and everything you have already opened stay readable.</p>`,
  },
  {
    slug: 'contact',
    title: 'Contact',
    body: `<p>The quickest way to reach us is the Messages tab. We reply within two working days.</p>
<h2>E-mail</h2><p><a href="mailto:contact@example.org">contact@example.org</a></p>
<h2>Telephone</h2><p><a href="tel:+221330000000">+221 33 000 00 00</a><br />Monday to Friday, 9:00 to 17:00, Dakar time</p>`,
  },
  {
    slug: 'privacy',
    title: 'Privacy policy',
    body: `<h2>What we keep</h2><p>Your name and e-mail address, what you add to your profile, your payments and your messages to the team. We never see your card or wallet details.</p>
<h2>What others see</h2><p>The donation wall shows your name, amount and message. An anonymous donation shows no name.</p>
<h2>Deleting your data</h2><p>You can delete your account, or ask us to erase your data, from the Account tab. Amounts, dates and receipt numbers stay in our accounts, without your name.</p>`,
  },
  {
    slug: 'terms',
    title: 'Terms of use',
    body: `<h2>Donations</h2><p>A donation goes to the project you choose, or to the general fund. If you gave by mistake, contact us for a refund.</p>
<h2>Membership</h2><p>A membership is personal, lasts twelve months and never renews by itself.</p>
<h2>Public messages</h2><p>Be respectful. We remove hateful, misleading or commercial messages, and any reader can report one.</p>`,
  },
];
