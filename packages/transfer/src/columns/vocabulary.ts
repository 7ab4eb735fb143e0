import { anyOf } from "../cells/keyword";

// The words of which headers are made, as keywords, in English, German, French, Spanish,
// Portuguese, Italian, Dutch, the Nordic languages, Polish and Czech.

const OF = anyOf("of on at de del della di da do du d der des van");

/** Two words in either order: "purchase date", "date of purchase", "Anschaffungsdatum". */
export function paired(first: string, second: string): string {
  return anyOf(`${first}s?${second} ${second}${OF}?${first}`);
}

export const SET = anyOf("(?:lego)?set lego kit conjunto boite saet sett zestawu? setu sady setti");

export const ITEM = anyOf(`
  item modell? modele modell?o article artikel articulo articolo artigo art product produkt produit
  producto produto prodotto catalog(?:ue)? katalog vare box
`);

export const NUMBER = anyOf(`
  number num nr no n nbr nummer numero numer cislo code codigo codice kod ref reference referencia
  sku номер артикул
`);

export const NAME = anyOf(`
  name title nom nome nombre naam navn namn nazwa nazev nimi titel titre titulo titolo bezeichnung
  название
`);

export const DESCRIPTION = anyOf(`
  description desc beschreibung descripcion descricao descrizione designation omschrijving
  beskrivelse beskrivning opis
`);

export const BRAND = anyOf(`
  brand manufacturer maker make marke hersteller marque fabricante? marca produttore merk fabrikant
  maerke merke varumarke tillverkare producent marka znacka vyrobce merkki бренд
`);

export const PIECES = anyOf(`
  pieces? pcs parts? bricks? elements (?:einzel|bau)?teilen? steinen? piezas pecas pezzi stenen
  steentjes stukjes onderdelen dele[r]? delar bitar brikker klodser elementy elementow klockow dilku
  dilky osat детали
`);

export const COUNT = anyOf(`
  quantity qty qnt count copies units anzahl anz menge stuck(?:zahl)? stk quantite qte cantidad
  quantidade qtde? unidades quantita aantal antal antall ilosc liczba sztuk pocet maara kpl
  количество
`);

export const PRICE = anyOf("price preis prix precio preco prezzo prijs pris cena hinta цена");

export const COST = anyOf("cost kosten cout coste costo custo koszt");

export const PAID = anyOf(`
  paid spent bezahlt(?:er)? gezahlt(?:er)? paye pagado pago pagato betaald betalt zaplacono
`);

export const PURCHASE = anyOf(`
  purchased? purchasing purc buy buying bought acquired acquisition order(?:ed)? (?:ein)?kauf
  gekauft anschaffung erworben achat achete compra comprado adquisicion aquisicao acquisto aankoop
  aanschaf gekocht kob kjop (?:in)?kop zakupu nakupu osto
`);

export const EACH = anyOf(
  "each unit per(?:set|unit|item|copy) stuck einzel prostuck unitaire unitario",
);

export const DATE = anyOf("date datum data fecha dato paiva when дата");

export const BUILD = anyOf(`
  built build assembled finish(?:ed)? completed completion bau (?:auf)?gebaut fertig monte construit
  montado armado montato gebouwd bygget byggd
`);

export const STATUS = anyOf("status state statut estado estatus stato stav tila progress");
