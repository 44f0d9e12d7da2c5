import type {
  ActionFigures,
  BudgetFigures,
  BudgetTexts,
  MissionFigures,
  NodeTexts,
  ProgrammeFigures,
  SocialSpending,
} from './sourceTypes';
import { sumAmountsEur } from './sumAmountsEur';
import {
  SPENDING_NATURES,
  type Budget,
  type BudgetNode,
  type NatureAmount,
} from './types';

interface HasAmount {
  amountEur: number;
}

function sortLargestFirst<Item extends HasAmount>(items: Item[]): Item[] {
  return [...items].sort((left, right) => right.amountEur - left.amountEur);
}

function getText<Text>(textsById: Record<string, Text>, id: string): Text {
  if (!(id in textsById)) {
    throw new Error(`Budget node "${id}" has no entry in the budget texts.`);
  }
  return textsById[id];
}

function computeAmounts(
  actions: ActionFigures[],
): Pick<BudgetNode, 'amountEur' | 'amountsByNature'> {
  const amounts: NatureAmount[] = SPENDING_NATURES.map((nature, index) => ({
    nature,
    amountEur: actions.reduce(
      (totalEur, action) => totalEur + action.amountsEur[index],
      0,
    ),
  })).filter(amount => amount.amountEur > 0);
  return {
    amountEur: sumAmountsEur(amounts),
    amountsByNature: sortLargestFirst(amounts),
  };
}

function localizeNode(
  frenchLabel: string,
  texts: NodeTexts,
): Pick<BudgetNode, 'label' | 'explanation' | 'scopeNote' | 'keywords'> {
  return {
    label: { fr: frenchLabel, en: texts.englishLabel },
    explanation: texts.explanation,
    scopeNote: texts.scopeNote ?? null,
    keywords: texts.keywords ?? null,
  };
}

function buildAction(
  action: ActionFigures,
  parentId: string,
  texts: BudgetTexts,
): BudgetNode {
  return {
    id: action.id,
    level: 'action',
    parentId,
    label: {
      fr: action.label,
      en: getText(texts.englishActionLabels, action.id),
    },
    explanation: null,
    scopeNote: null,
    keywords: null,
    ...computeAmounts([action]),
    children: [],
  };
}

function buildProgramme(
  { id, label, actions }: ProgrammeFigures,
  parentId: string,
  texts: BudgetTexts,
): BudgetNode {
  return {
    id,
    level: 'programme',
    parentId,
    ...localizeNode(label, getText(texts.programmes, id)),
    ...computeAmounts(actions),
    children: sortLargestFirst(
      actions.map(action => buildAction(action, id, texts)),
    ),
  };
}

function buildMission(
  { id, label, programmes }: MissionFigures,
  texts: BudgetTexts,
): BudgetNode {
  return {
    id,
    level: 'mission',
    parentId: null,
    ...localizeNode(label, getText(texts.missions, id)),
    ...computeAmounts(programmes.flatMap(programme => programme.actions)),
    children: sortLargestFirst(
      programmes.map(programme => buildProgramme(programme, id, texts)),
    ),
  };
}

function flattenNodes(nodes: BudgetNode[]): BudgetNode[] {
  return nodes.flatMap(node => [node, ...flattenNodes(node.children)]);
}

/** Joins figures and texts by node id. Throws when a node has no text. */
export function buildBudget(
  figures: BudgetFigures,
  texts: BudgetTexts,
  socialSpending: SocialSpending,
): Budget {
  const missions = sortLargestFirst(
    figures.missions.map(mission => buildMission(mission, texts)),
  );
  return {
    year: figures.year,
    totalEur: sumAmountsEur(missions),
    excludedRefundsEur: figures.excludedRefundsEur,
    missions,
    nodesById: new Map(flattenNodes(missions).map(node => [node.id, node])),
    socialYear: socialSpending.year,
    socialTotalEur: sumAmountsEur(socialSpending.branches),
    socialBranches: sortLargestFirst(socialSpending.branches),
  };
}
