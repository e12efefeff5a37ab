import type { Random } from './random';

export type Sex = 'man' | 'woman';

function listOf(text: string): string[] {
  return text.split(',').map(item => item.trim());
}

/** A surname is "his/hers", or one form for both. */
const CZECH = {
  man: listOf(`Tomáš, Ondřej, Jiří, Radek, Petr, Vojtěch, Matěj, Lukáš, Zdeněk,
    Štěpán, Jan, Marek, Vít, Luboš, Přemysl, Aleš, David, Kryštof, Michal, Filip`),
  woman: listOf(`Eva, Šárka, Hana, Lucie, Tereza, Kateřina, Zuzana, Markéta,
    Barbora, Eliška, Věra, Anežka, Jitka, Klára, Adéla, Radka`),
  surnames:
    listOf(`Novák/Nováková, Žlebík/Žlebíková, Tůň/Tůňová, Stržák/Stržáková,
    Mlžák/Mlžáková, Sedlař/Sedlařová, Vrš/Vršová, Mech/Mechová, Kotlář/Kotlářová,
    Hřebínek/Hřebínková, Pěšina/Pěšinová, Borůvka/Borůvková, Strmý/Strmá,
    Klečka/Klečková, Úvozník/Úvozníková, Pasečný/Pasečná, Šindel/Šindelová,
    Výškovský/Výškovská, Smrček/Smrčková, Jalůvka/Jalůvková, Ručej/Ručejová,
    Bystřina/Bystřinová, Gruň/Gruňová, Čuprák/Čupráková, Větrný/Větrná,
    Kýčera/Kýčerová, Studnař/Studnařová, Doubek/Doubková, Rokytka/Rokytková`),
};

const SLOVAK = {
  man: listOf('Ľuboš, Juraj, Matúš, Ján, Dušan, Róbert'),
  woman: listOf('Ľubica, Mária, Katarína, Soňa, Žofia'),
  surnames: listOf(`Vŕšok/Vŕšková, Hôľny/Hôľna, Kamzíček/Kamzíčková,
    Ďumbiar/Ďumbiarová, Plesník/Plesníková, Mäkký/Mäkká`),
};

const POLISH = {
  man: listOf('Paweł, Michał, Łukasz, Wojciech, Grzegorz'),
  woman: listOf('Małgorzata, Agnieszka, Bożena, Joanna'),
  surnames: listOf(`Skałka, Przełęcki/Przełęcka, Źródlak, Połoniński/Połonińska,
    Świerczak, Grzbiet`),
};

const ADJECTIVES = listOf(`Noční, Horské, Beskydské, Unavené, Rychlé, Pomalé,
  Valašské, Ztracené, Veselé, Mokré, Ranní, Divoké, Ostravské, Hladové,
  Železné, Líné, Bosé, Tiché, Zatoulané, Slezské, Polární, Lesní`);

const NOUNS = listOf(`sovy, lišky, borůvky, čelovky, pohorky, veverky, želvy,
  kozy, ponožky, vrány, šišky, hůlky, ovce, vydry, střely, žáby, tretry, vosy,
  buchty, nohy, včely, mlhy, stopy, kuny`);

const PHRASES = listOf(`Rocky Boots, Kamzíci, Do kopce, Nikdy víc, Ještě kousek,
  Poslední pivo, Tatranskí vlci, Górskie Żubry, Puchýř Team, Táta a já,
  Kde je cíl?, Devil's Shortcut, KČT Frýdlant, Bez signálu`);

export function personName(random: Random, sex: Sex) {
  const names = random.chance(0.8) ? CZECH : random.pick([SLOVAK, POLISH]);
  const [his, hers = his] = random.pick(names.surnames).split('/');
  return {
    firstName: random.pick(names[sex]),
    lastName: sex === 'man' ? his : hers,
  };
}

export function teamName(random: Random): string {
  return random.chance(0.03)
    ? random.pick(PHRASES)
    : `${random.pick(ADJECTIVES)} ${random.pick(NOUNS)}`;
}
