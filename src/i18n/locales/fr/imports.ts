import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  customers: {
    title: 'Importer des clients',
    heading: 'Reprenez vos clients',
    columns:
      'Un nom, et un téléphone ou un e-mail. Adresses, toiture et kWh mensuels sont facultatifs.',
    sources:
      'QuickBooks, Xero, Jobber, Zoho, Google Contacts, Sunwright ou votre propre tableau.',
    submit_one: 'Importer {{amount}} client',
    submit_other: 'Importer {{amount}} clients',
    imported_one: '{{amount}} client importé',
    imported_other: '{{amount}} clients importés',
  },
  items: {
    title: 'Importer des articles',
    heading: 'Reprenez votre stock',
    columns:
      'Un nom. Référence, coût, prix, quantité en stock et seuil de commande sont facultatifs.',
    sources:
      'QuickBooks, Xero, Zoho, Odoo, ERPNext, Sunwright ou votre propre tableau.',
    submit_one: 'Importer {{amount}} article',
    submit_other: 'Importer {{amount}} articles',
    imported_one: '{{amount}} article importé',
    imported_other: '{{amount}} articles importés',
  },
  pick: {
    message: 'Vous vérifiez chaque ligne avant tout ajout.',
    action: 'Choisir un fichier CSV',
    another: 'Choisir un autre fichier',
    sourcesTitle: 'Lit les exports de',
    columnsTitle: 'Chaque ligne demande',
    formatTitle: 'Enregistrez en « CSV UTF-8 »',
    format: 'Jusqu’à 25 000 lignes et 10 Mo. Ce que vous avez déjà est ignoré.',
  },
  columns: {
    tab: 'Colonnes',
    rowCount_one: '{{amount}} ligne',
    rowCount_other: '{{amount}} lignes',
    headerRow: 'en-têtes en ligne {{rowNumber}}',
    matched: 'Associées · touchez pour changer',
    unmatched: 'Sans colonne',
    unused: 'Non importées : {{columns}}',
    unnamed: 'Colonne {{position}}',
    none: 'Ne pas importer',
    noValues: 'Aucune valeur',
    defaultType: 'Ajouter les lignes sans type comme',
    next: 'Voir les lignes',
  },
  fields: {
    first_name: 'Prénom',
    last_name: 'Nom de famille',
    company: 'Société',
  },
  preview: {
    tab: 'Aperçu',
    checking: 'Vérification des lignes…',
    refused: 'Ce fichier ne peut pas encore être importé',
    nothingNew: 'Rien de nouveau à importer',
    row: 'Ligne {{rowNumber}}',
    rowIssue: 'Ligne {{rowNumber}} : {{cause}}',
    invalidNotice_one: '{{amount}} ligne ne peut pas être importée',
    invalidNotice_other: '{{amount}} lignes ne peuvent pas être importées',
    review: 'Voir',
    separatorTitle: 'Que signifie {{value}} ?',
    separatorMessage:
      'Le fichier n’indique pas si le signe sépare les milliers ou les décimales. Votre choix vaut pour tous ces nombres.',
    separatorRequired: 'Choisissez milliers ou décimales',
    cost: 'Coût {{amount}}',
    price: 'Prix {{amount}}',
    asThousands: 'Milliers : {{value}}',
    asDecimals: 'Décimales : {{value}}',
  },
  groups: {
    ready: 'Nouvelles',
    invalid: 'Non valides',
    duplicates: 'Doublons',
    warnings: 'Remarques',
    skipped: 'Ignorées',
  },
  groupHints: {
    invalid:
      'Ces lignes sont écartées. Corrigez-les dans le fichier et réimportez-le : rien n’est ajouté deux fois.',
    duplicates:
      'Ces lignes sont écartées. Ce que vous avez déjà reste inchangé.',
    warnings: 'Ces lignes sont importées comme indiqué.',
    skipped: 'Ces lignes ne contiennent aucune fiche.',
  },
  progress: {
    title: 'Import en cours',
    count: '{{saved}} sur {{total}}',
    message:
      'Si vous arrêtez ou quittez, réimportez le même fichier pour ajouter le reste.',
    stop: 'Arrêter',
  },
  summary: {
    stopped:
      'L’import s’est arrêté. Réimportez le même fichier pour ajouter le reste.',
    synced: 'Tout est synchronisé avec votre équipe.',
    syncing:
      'Enregistré sur ce téléphone, encore {{amount}} à synchroniser. Vous pouvez continuer.',
    rejected:
      'Des modifications ont été refusées. Touchez le bandeau ci-dessus pour les voir.',
    added: 'Ajoutées',
    remaining: 'Pas encore importées',
    leftOut: 'Écartées',
  },
  issues: {
    unreadable_file:
      'Impossible d’ouvrir le fichier. Enregistrez-en une copie sur ce téléphone et choisissez-la.',
    file_too_large:
      'Le fichier dépasse 10 Mo. Divisez-le en fichiers plus petits.',
    too_many_rows:
      'Le fichier dépasse 25 000 lignes. Divisez-le en fichiers plus petits.',
    too_many_columns:
      'Le fichier dépasse 500 colonnes. Retirez celles qui sont inutiles.',
    invalid_encoding:
      'Le fichier n’est pas du texte UTF-8. Ouvrez-le dans votre tableur et enregistrez-le en « CSV UTF-8 ».',
    no_rows: 'Le fichier est vide ou n’a aucune ligne sous ses en-têtes.',
    unclosed_quote:
      'Un guillemet (") n’est pas fermé et les lignes se mélangent. Fermez-le ou retirez-le.',
    changed_header:
      'Un second tableau aux colonnes différentes commence ici. Enregistrez un fichier par tableau.',
    missing_name_column:
      'Aucune colonne de nom n’a été trouvée. Choisissez celle qui contient les noms.',
    missing_contact_column:
      'Aucune colonne de téléphone ou d’e-mail n’a été trouvée. Choisissez-en au moins une.',
    duplicate_column:
      'Plusieurs colonnes s’appellent « {{column}} ». Choisissez celle à importer.',
    too_many_cells:
      'Il y a plus de cellules que d’en-têtes. Une valeur avec virgule ou point-virgule demande peut-être des guillemets.',
    too_few_cells:
      'Il y a moins de cellules que d’en-têtes et des valeurs sont peut-être décalées. Vérifiez la ligne dans un tableur et réenregistrez.',
    missing_name: 'Le nom est manquant.',
    missing_contact: 'Un téléphone ou un e-mail est requis.',
    invalid_phone:
      '{{column}} : « {{value}} » n’est pas un numéro de téléphone.',
    invalid_email: '{{column}} : « {{value}} » n’est pas une adresse e-mail.',
    invalid_value:
      '{{column}} : « {{value}} » n’est pas une valeur admise dans cette colonne.',
    invalid_number: '{{column}} : « {{value}} » n’est pas un nombre.',
    negative_number: '{{column}} : {{value}} est négatif. Saisissez 0 ou plus.',
    ambiguous_number:
      '{{column}} : {{value}} est ambigu. Le séparateur peut marquer les milliers ou les décimales.',
    number_too_large: '{{column}} : {{value}} est trop grand.',
    text_too_long: '« {{value}} » est trop long.',
    shortened_number:
      '{{column}} : le tableur l’a changé en {{value}} et a perdu des chiffres. Mettez la colonne au format texte et ressaisissez-le.',
    unstocked_quantity:
      '{{column}} vaut {{value}}, mais l’article n’est pas tenu en stock.',
    duplicate_row: 'Doublon de la ligne {{otherRowNumber}}.',
    duplicate_sku: 'Même référence que la ligne {{otherRowNumber}}, {{value}}.',
    existing_record: 'Déjà dans Sunwright sous le nom {{value}}.',
    missing_sku: 'Sans référence, le nom sert de référence.',
    missing_cost: 'Sans coût, le stock initial est valorisé à 0.',
    rounded_number:
      '{{column}} : {{value}} a trop de décimales et sera arrondi.',
    other_currency:
      '{{column}} : {{value}} n’est pas dans la devise de votre entreprise et n’est pas converti.',
    several_values:
      '{{column}} : parmi plusieurs valeurs, seule {{value}} est gardée.',
    unknown_category:
      '« {{value}} » n’est pas une catégorie de Sunwright, l’article va donc dans Autre.',
    unknown_type:
      '{{column}} : « {{value}} » n’est pas un type connu, la ligne est donc traitée comme sans type.',
    unknown_stock_type:
      '{{column}} : « {{value}} » n’est pas un type connu, l’article est donc tenu en stock.',
    additional_site:
      'Autre site de {{value}}. Chaque site est un client distinct.',
    shared_contact:
      'A le même téléphone ou e-mail que {{value}}, et sera ajouté séparément.',
    repeated_header: 'Répète les en-têtes.',
    total_row: 'Un total.',
    footer_row: 'Une note sous le tableau.',
  },
};
