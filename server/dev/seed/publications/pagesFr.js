export const FRENCH_PAGES = [
  {
    slug: 'who-we-are',
    title: 'Qui sommes-nous\u00a0?',
    body: `<p><strong>Yiriwa</strong> signifie «\u00a0faire grandir\u00a0» en bambara. Notre fondation œuvre pour le développement, la solidarité et le bien-être en Afrique.</p>
<h2>Ici et dans la diaspora</h2>
<p>Tout a commencé entre amis, à Dakar, Bamako et Lyon\u00a0: nous envoyions de l’argent au pays et voulions qu’il serve durablement. Nos membres vivent aujourd’hui sur trois continents.</p>
<blockquote><p>Chaque projet naît d’une demande de la communauté qui le fera vivre.</p></blockquote>`,
  },
  {
    slug: 'what-we-do',
    title: 'Nos actions',
    body: `<p>Nous agissons dans l’aide humanitaire, l’éducation, la santé, le sport et la culture.</p>
<ul><li><strong>Eau\u00a0:</strong> des puits et des pompes solaires entretenus par les villages</li><li><strong>Alimentation\u00a0:</strong> maraîchage, cantines scolaires et colis d’urgence</li><li><strong>Éducation\u00a0:</strong> salles de classe, livres et bourses</li><li><strong>Santé\u00a0:</strong> cliniques mobiles et suivi prénatal</li><li><strong>Sport et culture\u00a0:</strong> des tournois et des festivals qui rassemblent</li></ul>`,
  },
  {
    slug: 'commitments',
    title: 'Nos engagements',
    body: `<h2>Transparence</h2><p>Chaque projet affiche ce qu’il a collecté et dépensé. Nos rapports d’activité sont ouverts à tous.</p>
<h2>Respect des cultures</h2><p>Nous travaillons dans les langues locales, avec des partenaires locaux et à leur invitation.</p>
<h2>Égalité des chances</h2><p>Notre aide ne dépend ni du genre, ni de l’origine, ni de la religion, ni du handicap.</p>`,
  },
  {
    slug: 'faq',
    title: 'Questions fréquentes',
    body: `<p>Les réponses aux questions des donateurs et des membres.</p>
<h2>Faut-il un compte pour faire un don\u00a0?</h2><p>Non. Votre nom et votre adresse e-mail suffisent, et le reçu vous parvient par e-mail.</p>
<h2>Dans quelle devise puis-je donner\u00a0?</h2><p>En euros ou en francs CFA, à la parité fixe de 655,957\u00a0F\u00a0CFA pour un euro.</p>
<h2>Puis-je donner anonymement\u00a0?</h2><p>Oui. Le mur des dons affiche alors «\u00a0Anonyme\u00a0» à la place de votre nom.</p>
<h2>Combien de temps dure l’adhésion\u00a0?</h2><p>Douze mois. Si vous la renouvelez en avance, la nouvelle année s’ajoute à celle en cours.</p>
<h2>L’application fonctionne-t-elle hors ligne\u00a0?</h2><p>Votre carte, vos rapports téléchargés et tout ce que vous avez déjà ouvert restent lisibles.</p>`,
  },
  {
    slug: 'contact',
    title: 'Nous contacter',
    body: `<p>Le plus rapide est de nous écrire depuis l’onglet Messages. Nous répondons sous deux jours ouvrés.</p>
<h2>E-mail</h2><p><a href="mailto:contact@example.org">contact@example.org</a></p>
<h2>Téléphone</h2><p><a href="tel:+221330000000">+221 33 000 00 00</a><br />Du lundi au vendredi, de 9\u00a0h à 17\u00a0h, heure de Dakar</p>`,
  },
  {
    slug: 'privacy',
    title: 'Politique de confidentialité',
    body: `<h2>Ce que nous conservons</h2><p>Votre nom, votre adresse e-mail, votre profil, vos paiements et vos messages à l’équipe. Nous ne voyons jamais les données de votre carte ou de votre portefeuille mobile.</p>
<h2>Ce que voient les autres</h2><p>Le mur des dons affiche votre nom, le montant et votre message. Un don anonyme n’affiche aucun nom.</p>
<h2>Effacer vos données</h2><p>L’onglet Compte permet de supprimer votre compte ou de demander l’effacement de vos données. Les montants, dates et numéros de reçu restent dans notre comptabilité, sans votre nom.</p>`,
  },
  {
    slug: 'terms',
    title: 'Conditions d’utilisation',
    body: `<h2>Dons</h2><p>Votre don va au projet choisi ou au fonds général. En cas d’erreur, contactez-nous pour un remboursement.</p>
<h2>Adhésion</h2><p>L’adhésion est personnelle, dure douze mois et n’est jamais reconduite automatiquement.</p>
<h2>Messages publics</h2><p>Restez courtois. Nous retirons les messages haineux, trompeurs ou publicitaires, et chacun peut en signaler un.</p>`,
  },
];
