import {
  isAboutForeignRelease,
  type ReportFacts,
  type ReportKind,
  type ReportScope,
} from '../report';
import { isForDistributor } from './reportDestination';
import type { ReportCatalog } from './reportSources';

type FactKey<Value> = {
  [Key in keyof ReportFacts]-?: Required<ReportFacts>[Key] extends Value
    ? Key
    : never;
}[keyof ReportFacts];

interface BaseField {
  label: string;
  hint?: string;
  /** The error for an empty value. A field without one is optional. */
  requiredMessage?: string;
}

export interface TextFactField extends BaseField {
  type:
    | 'text'
    | 'paragraph'
    | 'links'
    | 'digits'
    | 'email'
    | 'name'
    | 'address'
    | 'phone'
    | 'signature';
  key: FactKey<string>;
  /** The limit of `ReportFacts` in server/openapi.yaml. */
  maxLength: number;
}

interface StatementField extends BaseField {
  type: 'statement';
  key: FactKey<boolean>;
}

interface CorrectionsField extends BaseField {
  type: 'corrections';
  key: 'corrections';
}

export type FactField = TextFactField | StatementField | CorrectionsField;

interface FactSection {
  title: string;
  fields: FactField[];
}

/** 17 U.S.C. 512(c)(3)(A)(v). */
export const GOOD_FAITH_STATEMENT =
  'I have a good-faith belief that this use of my work is not authorized by the copyright owner, its agent or the law.';

/** 17 U.S.C. 512(c)(3)(A)(vi) and Article 16(2)(d) of Regulation (EU) 2022/2065. */
export const ACCURACY_STATEMENT =
  "The information in this notice is accurate, and I believe in good faith that it is complete. Under penalty of perjury, I am the owner of an exclusive right that is allegedly infringed, or am authorized to act on the owner's behalf.";

const LINKS = { type: 'links', maxLength: 2000 } as const;

const DISTRIBUTOR_ACCOUNT: FactField = {
  type: 'email',
  key: 'distributorAccount',
  maxLength: 320,
  label: 'Your distributor account',
  hint: 'The email or account number they know you by.',
};

const ACCOUNT_SECTION: FactSection = {
  title: 'From you',
  fields: [DISTRIBUTOR_ACCOUNT],
};

const OWN_PROFILE: FactField = {
  ...LINKS,
  key: 'profileUrl',
  label: 'Link to your profile',
  requiredMessage: 'Paste the link to your own profile.',
};

const FOREIGN_RELEASE_SECTIONS: FactSection[] = [
  {
    title: "The music that isn't yours",
    fields: [
      {
        type: 'text',
        key: 'contentTitle',
        maxLength: 1000,
        label: 'Title',
        requiredMessage: 'Enter its title.',
      },
      {
        ...LINKS,
        key: 'contentUrl',
        label: 'Link to it',
        requiredMessage: 'Paste a link to it.',
      },
      {
        type: 'digits',
        key: 'contentUpc',
        maxLength: 50,
        label: 'UPC (optional)',
      },
    ],
  },
  { title: 'Where it appears', fields: [OWN_PROFILE] },
];

const COPY_SECTIONS: FactSection[] = [
  {
    title: 'The copy',
    fields: [
      {
        ...LINKS,
        key: 'contentUrl',
        label: 'Link to the copy',
        hint: 'The exact track or video, one link per line.',
        requiredMessage: 'Paste a link to the copy.',
      },
      {
        type: 'paragraph',
        key: 'explanation',
        maxLength: 5000,
        label: 'How you know it is your work',
        hint: 'Name the track and say what was copied.',
        requiredMessage: 'Say what was copied.',
      },
    ],
  },
  {
    title: 'Your contact details',
    fields: [
      {
        type: 'name',
        key: 'legalName',
        maxLength: 200,
        label: 'Full legal name',
        requiredMessage: 'Enter your legal name.',
      },
      {
        type: 'address',
        key: 'postalAddress',
        maxLength: 500,
        label: 'Postal address',
        requiredMessage: 'Enter your postal address.',
      },
      {
        type: 'phone',
        key: 'phoneNumber',
        maxLength: 50,
        label: 'Phone number',
        requiredMessage: 'Enter your phone number.',
      },
    ],
  },
  {
    title: 'Sworn statements',
    fields: [
      {
        type: 'statement',
        key: 'hasGoodFaithBelief',
        label: GOOD_FAITH_STATEMENT,
        requiredMessage:
          'A notice needs this statement. Tick it only if it is true.',
      },
      {
        type: 'statement',
        key: 'isAccurateAndAuthorized',
        label: ACCURACY_STATEMENT,
        requiredMessage:
          'A notice needs this statement. Tick it only if it is true.',
      },
      {
        type: 'signature',
        key: 'signature',
        maxLength: 200,
        label: 'Signature',
        hint: 'Typing your full name signs the notice.',
        requiredMessage: 'Type your full name to sign.',
      },
    ],
  },
];

const SECTIONS_BY_KIND: Record<ReportKind, FactSection[]> = {
  missing_release: [
    {
      title: 'From you',
      fields: [
        DISTRIBUTOR_ACCOUNT,
        {
          type: 'statement',
          key: 'hasNotRequestedTakedown',
          label: "I didn't ask for a takedown",
          hint: 'Support teams usually ask this first.',
        },
      ],
    },
  ],
  copy: COPY_SECTIONS,
  wrong_profile: [
    {
      title: 'The two profiles',
      fields: [
        OWN_PROFILE,
        {
          ...LINKS,
          key: 'wrongProfileUrl',
          label: 'Link to the wrong profile',
          requiredMessage:
            'Paste the link to the profile that shows your release.',
        },
      ],
    },
  ],
  wrong_details: [
    {
      title: 'What to correct',
      fields: [
        {
          type: 'corrections',
          key: 'corrections',
          label: 'Add a detail',
          requiredMessage: 'Add the detail that is wrong.',
        },
      ],
    },
    ACCOUNT_SECTION,
  ],
};

export function listFactSections(
  scope: ReportScope,
  catalog: ReportCatalog,
): FactSection[] {
  const sections = isAboutForeignRelease(scope)
    ? FOREIGN_RELEASE_SECTIONS
    : SECTIONS_BY_KIND[scope.kind];
  return scope.kind === 'wrong_profile' && isForDistributor(scope, catalog)
    ? [...sections, ACCOUNT_SECTION]
    : sections;
}
