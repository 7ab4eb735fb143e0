import type { Priority, Status } from "@studshelf/core";
import { anyOf, keyword, keywords } from "./keyword";

/** Home-made sheets use one column for the build status and for whether the set is there at all. */
export type Standing = Status | "owned" | "wanted" | "gone";

const BUILT = anyOf(`
  built assembled complete completed finished done display displayed ondisplay gebaut aufgebaut
  zusammengebaut fertig ausgestellt montee? construite? terminee? assemblee? exposee? montad[oa]
  armad[oa] construid[oa] terminad[oa] concluid[oa] montat[oa] costruit[oa] completat[oa] gebouwd
  opgebouwd klaar bygget samlet byggd zbudowany zlozony postaveno koottu
`);

const STANDINGS: readonly (readonly [Standing, RegExp])[] = [
  [
    "backlog",
    keywords(`
      (?:in)?backlog
      (?:un|not|notyet|never|tobe|nicht|nochnicht|non|pas|no|nao|niet|ikke|inte|o|nie)${BUILT}
      (?:new|factory|still)?sealed (?:brand)?new (?:new|still)?inbox (?:still)?boxed unopened b?nib
      [mn]isb bnisb tobuild todo notstarted waiting queued? (?:pre)?ordered stored (?:in)?storage
      disassembled dismantled takenapart neu (?:neu)?ovp versiegelt ungeoffnet zerlegt abgebaut
      bestellt neuf scellee? amonter demontee? nuevo sellado precintado sin(?:montar|armar|abrir)
      pendiente desmontado novo selado lacrado pormontar nuovo sigillato damontare smontato nieuw
      geseald ongeopend ny uabnet ooppnad nowy
    `),
  ],
  [
    "in_progress",
    keywords(`
      (?:build|work)?inprogress wip (?:currently)?building beingbuilt started ongoing underway
      underconstruction (?:half|part|partly|partially|teilweise)${BUILT} imbau imaufbau inarbeit
      inbearbeitung angefangen begonnen encours(?:demontage)? encurso enprogreso enproceso
      enconstruccion emandamento emconstrucao emmontagem incorso incostruzione bezig inaanbouw igang
      pagar pagaende wtrakcie(?:budowy)? wbudowie kesken
    `),
  ],
  ["built", keywords(`(?:fully|already)?${BUILT}(?:(?:and)?${BUILT})?`)],
  [
    "wanted",
    keywords(`
      (?:on)?wish(?:list|listed|ed)? want(?:ed|list|tobuy)? tobuy wunsch(?:liste|zettel)? gesucht
      (?:listede)?souhaits? (?:listade)?dese[oj]o?s? deseado (?:listadei)?desideri
      verlanglijst(?:je)? wenslijst onskelist[ae] listazyczen
    `),
  ],
  [
    "gone",
    keywords(`
      sold traded returned givenaway gaveaway notowned verkauft verschenkt vendue? vendid[oa]
      vendut[oa] verkocht solgt sald sprzedany
    `),
  ],
  [
    "owned",
    keywords("own owned have bought purchased (?:in)?collection sammlung gekauft vorhanden"),
  ],
];

function meaningOf<Meaning>(
  table: readonly (readonly [Meaning, RegExp])[],
  cell: string,
): Meaning | undefined {
  const word = keyword(cell);
  return table.find(([, pattern]) => pattern.test(word))?.[0];
}

/** A remark after the status, as in "Built (missing a tile)", does not hide it. */
export function readStanding(cell: string): Standing | undefined {
  if (!cell) return undefined;
  return meaningOf(STANDINGS, cell) ?? meaningOf(STANDINGS, cell.split(/[(,;/]| - /, 1)[0] ?? "");
}

const FLAGS = [
  [true, keywords("yes y x true wahr vrai ja j oui si sim tak ano kylla 1")],
  [false, keywords("no n false falsch faux nein nee nej nei non nao nie ne ei notyet 0")],
] as const;

export function readFlag(cell: string): boolean | undefined {
  if (/^[✓✔☑✅]/u.test(cell)) return true;
  return /^[✗✘☐❌]/u.test(cell) ? false : meaningOf(FLAGS, cell);
}

const PRIORITY_WORDS = [
  [1, keywords("1 1?high highest top must(?:have)? hoch haute alta hoog ho[jgy] wysoki")],
  [2, keywords("2 2?medium med mid normal mittel moyenne media gemiddeld sredni")],
  [3, keywords("3 3?low lowest niedrig basse baja baixa bassa laag la[vg] niski")],
] as const;

export function readPriority(cell: string): Priority | undefined {
  return meaningOf(PRIORITY_WORDS, cell.replace(/[.,]0+$/, ""));
}
