import type { SocialSpending } from '@src/domain/budget/sourceTypes';

/**
 * Benefits paid, from the DREES social protection accounts (December 2025
 * edition). Each amount's comment is its `ps_code` in that dataset.
 */
export const SOCIAL_SPENDING: SocialSpending = {
  year: 2024,
  branches: [
    {
      id: 'pensions',
      label: { fr: 'Retraites', en: 'Pensions' },
      amountEur: 426_665_300_000, // E11-2
      explanation: {
        fr: 'Les pensions de retraite de base et complémentaires, tous régimes confondus, forment l’essentiel de ce poste de la [protection sociale](socialProtection). S’y ajoutent les pensions de réversion et les aides aux personnes âgées dépendantes.',
        en: 'Basic and supplementary retirement pensions, across all schemes, make up most of this part of [social protection](socialProtection). It also covers survivors’ pensions and support for dependent older people.',
      },
      keywords: {
        fr: 'retraité, pension, vieillesse, réversion, personnes âgées, seniors, dépendance, EHPAD, APA, minimum vieillesse, Agirc-Arrco, CNAV, sécurité sociale, sécu, protection sociale',
        en: 'retirement, retirees, pensioners, old age, elderly, survivors, care homes, social security, social protection',
      },
    },
    {
      id: 'health',
      label: { fr: 'Santé', en: 'Health' },
      amountEur: 338_880_820_000, // E11-1
      explanation: {
        fr: 'Les soins et les arrêts maladie, pris en charge par la [Sécurité sociale](socialSecurity), les mutuelles et d’autres organismes, en représentent la plus grande part. Le reste couvre l’invalidité, le handicap et les accidents du travail.',
        en: 'Medical care and sick leave, paid for by [social security](socialSecurity), mutual insurers and other bodies, account for the largest part. The rest covers disability and accidents at work.',
      },
      keywords: {
        fr: 'hôpital, hospitalier, clinique, urgences, maladie, assurance maladie, arrêt maladie, soins, soignants, médecin, docteur, infirmier, infirmière, dentiste, médicaments, pharmacie, mutuelle, carte Vitale, CPAM, invalidité, accidents du travail, sécurité sociale, sécu, protection sociale',
        en: 'hospital, healthcare, health care, health insurance, sickness, sick leave, doctor, nurse, dentist, medicine, pharmacy, accidents at work, social security, social protection',
      },
    },
    {
      id: 'family',
      label: { fr: 'Famille', en: 'Family' },
      amountEur: 65_806_890_000, // E11-3
      explanation: {
        fr: 'Ce poste réunit notamment les prestations familiales, l’accueil des jeunes enfants et l’aide sociale à l’enfance. Il compte ce que versent la [Sécurité sociale](socialSecurity), l’État et les collectivités locales.',
        en: 'This includes family benefits, childcare and child welfare services. It counts what [social security](socialSecurity), the State and local authorities pay.',
      },
      keywords: {
        fr: 'allocations familiales, allocs, CAF, enfants, crèche, garde d’enfants, nounou, maternité, congé parental, protection de l’enfance, ASE, sécurité sociale, sécu, protection sociale',
        en: 'child benefit, family benefits, children, childcare, daycare, maternity, parental leave, child welfare, social security, social protection',
      },
    },
    {
      id: 'unemployment',
      label: { fr: 'Chômage', en: 'Unemployment' },
      amountEur: 45_568_600_000, // E11-42
      explanation: {
        fr: 'Il s’agit surtout des allocations versées aux personnes qui ont perdu leur emploi. L’assurance chômage relève de la [protection sociale](socialProtection), mais elle est gérée hors de la [Sécurité sociale](socialSecurity).',
        en: 'This is mainly the allowances paid to people who have lost their job. Unemployment insurance is part of [social protection](socialProtection), but it is run outside [social security](socialSecurity).',
      },
      keywords: {
        fr: 'chômeurs, assurance chômage, allocation chômage, demandeurs d’emploi, Unédic, Assedic, France Travail, Pôle emploi, protection sociale',
        en: 'unemployed, unemployment benefit, unemployment insurance, jobseekers, jobless, social protection',
      },
    },
  ],
};
