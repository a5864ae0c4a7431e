import { columnFieldSchema, type ColumnField } from '@lesson-tracker/domain/schemas/timetable-slots';

import { foldText } from './text';

/** A lower `rank` is a better match. */
export interface HeaderMatch {
  field: ColumnField;
  rank: number;
}

// Schools use these for period numbers as well as for clock times or subjects; the values decide.
const TIME_OR_PERIOD_NAMES = `time, times, time slot, timeslot, timing, hour, hours, zeit, uhrzeit, heure, horaire,
  hora, horario, ora, orario, tijd, uur, tid, aika, godzina, godziny, cas, saat, jam, waktu, masa, saa, muda, giờ,
  время, час, ώρα, الوقت, الساعة, التوقيت, שעה, समय, เวลา, 时间, 時間, 시간`;
const LESSON_NAMES = 'lesson, lektion, leçon, lección, lezione, les, lekcja, ders, урок';
// Unlike "Day", these cannot head the days of a rotation.
const DAY_OF_WEEK_NAMES = `weekday, week day, iso weekday, day of week, day of the week, wochentag, jour de la semaine,
  día de la semana, dia da semana, dia semana, weekdag, veckodag, ugedag, ukedag, dzień tygodnia, день недели, 星期,
  曜日, 요일`;
const SECTION_NAMES = 'section, stream, arm, division, sección, sezione, şube, الشعبة';

/** Comma-separated header names, the most specific first. */
const HEADER_NAMES: Record<ColumnField, string> = {
  teacherName: `teacher, teachers, lehrer, lehrerin, lehrkraft, lehrperson, enseignant, enseignants, professeur,
    profesor, profesora, professor, professora, professores, docente, docentes, maestro, insegnante, docent, leraar,
    leerkracht, lärare, lærer, opettaja, nauczyciel, učitel, vyučující, nastavnik, tanár, öğretmen, guru, pengajar,
    mwalimu, giáo viên, учитель, преподаватель, вчитель, викладач, учител, εκπαιδευτικός, καθηγητής, المعلم, المدرس,
    الأستاذ, معلم, מורה, शिक्षक, ครู, ครูผู้สอน, 教师, 老师, 教師, 教員, 교사, instructor, educator, lecturer,
    subject teacher, assigned teacher, teacher assigned, taught by, prof, staff, staff member, tutor, faculty, name, full name`,
  weekType: `week type, week, weeks, week a b, a b week, a b, wk, woche, wochentyp, semaine, semana, settimana, vecka,
    uge, uke, viikko, tydzień, týden, hét, săptămâna, hafta, minggu, tuần, неделя, тиждень, εβδομάδα, الأسبوع, 单双周`,
  weekday: `${DAY_OF_WEEK_NAMES}, day, days, tag, jour, día, giorno, dag, päivä, dzień, den, dan, nap, zi, ziua, gün,
    hari, siku, thứ, день, ден, ημέρα, μέρα, اليوم, يوم, روز, יום, दिन, วัน, tage, jours, días, giorni, cycle day`,
  periodLabel: `period, periods, per, pd, stunde, std, unterrichtsstunde, période, séance, créneau, período, sesión,
    tempo, lesuur, tunti, hodina, ders saati, jam ke, kipindi, tiết, الحصة, حصة, שיעור, คาบ, 节次, 節次, 時限, 교시,
    slot, session, ${LESSON_NAMES}, ${TIME_OR_PERIOD_NAMES}, block, aula`,
  startTime: `start time, starttime, start, starts, starts at, start at, from, time from, from time, begin, begins,
    begin time, beginn, von, anfang, startzeit, début, heure début, inicio, hora inicio, desde, inizio, ora inizio,
    dalle, van, begintijd, starttijd, från, fra, starttid, alkaa, od, początek, začátek, kezdés, început, başlangıç,
    başlangıç saati, mulai, jam mulai, bắt đầu, начало, початок, έναρξη, από, من, البداية, وقت البداية, 开始,
    开始时间, 開始, 시작, de, ${TIME_OR_PERIOD_NAMES}`,
  endTime: `end time, endtime, end, ends, ends at, end at, to, time to, to time, until, till, finish, finish time,
    stop, ende, bis, endzeit, fin, heure fin, hora fin, final, hora final, hasta, fim, hora fim, término, até, fine,
    ora fine, alle, tot, einde, eind, eindtijd, slut, slutt, sluttid, til, päättyy, do, koniec, konec, vége,
    sfârșit, bitiş, bitiş saati, selesai, jam selesai, tamat, kết thúc, конец, окончание, кінець, λήξη, έως, إلى,
    النهاية, وقت النهاية, 结束, 结束时间, 終了, 종료, à`,
  subject: `subject, subjects, fach, unterrichtsfach, matière, discipline, asignatura, materia, disciplina,
    componente curricular, vak, ämne, fag, aine, oppiaine, przedmiot, předmět, tantárgy, mata pelajaran, mapel,
    subjek, somo, môn, môn học, предмет, дисциплина, μάθημα, المادة, مادة, درس, מקצוע, विषय, วิชา, 科目, 课程, 学科,
    教科, 과목, learning area, course, cours, module, activity, ${LESSON_NAMES}`,
  group: `class, classes, class group, class section, students sets, klasse, klassen, classe, clase, turma, klas,
    klass, luokka, klasa, oddział, třída, trieda, razred, osztály, clasa, sınıf, kelas, darasa, lớp, класс, клас,
    τμήμα, τάξη, الصف, الفصل, القسم, کلاس, כיתה, कक्षा, ชั้น, 班级, 班級, クラス, 학급, group, groups, student group,
    teaching group, gruppe, lerngruppe, groupe, grupo, gruppo, groep, grupp, grupa, группа, група, form,
    curso, grade, grade level, year group, ${SECTION_NAMES}, set, students`,
  room: `room, rooms, classroom, classrooms, class room, raum, zimmer, salle, sala, salón, lokaal, sal, lokale, rom,
    tila, učebna, učionica, terem, derslik, ruang, ruangan, bilik, chumba, phòng, кабинет, аудитория, кабінет,
    αίθουσα, القاعة, الغرفة, חדר, कमरा, ห้อง, 教室, 교실, aula, venue, location, local`,
  resources: `resources, resource, required resources, resources needed, materials, material, required materials,
    equipment, materialien, ressourcen, matériel, ressources, recursos, materiales, materiais, materiali, risorse`,
};

const NEUTRAL_WORD_PATTERN =
  /(?<!\S)(?:name|names|full|label|title|s|of|the|nom|nome|nombre|naam|nama|adi|de|del|do|da|du|di|la|اسم|фио)(?!\S)/g;
const IDENTIFIER_WORD_PATTERN = /(?<!\S)(?:id|code|no|nr|num|number|initials|short|kurzel)(?!\S)/g;
/** Makes "Teacher" and "Teacher name" better matches than "Teacher ID". */
const IDENTIFIER_RANK_PENALTY = 1000;
const NAME_PART_PATTERN =
  /^(?:teachers? ?)?(?:(?:first|last|given|family|sur|fore|vor|nach|familien)? ?name|nom|prenom|nombres?|apellidos?|(?:cog|sobre)?nome|(?:voor|achter)naam|imie|nazwisko|имя|фамилия)$/;
/** Worse than any of `HEADER_NAMES`, and better than an identifier. */
const NAME_PART_MATCH: HeaderMatch = { field: 'teacherName', rank: IDENTIFIER_RANK_PENALTY - 1 };
const MAX_HEADER_LENGTH = 100;

const matchesByName = new Map<string, HeaderMatch[]>();
for (const field of columnFieldSchema.options) {
  for (const [rank, name] of HEADER_NAMES[field].split(',').map(foldText).entries()) {
    matchesByName.set(name, [...(matchesByName.get(name) ?? []), { field, rank }]);
  }
}

function matchName(name: string): HeaderMatch[] | undefined {
  const key = foldText(name.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
  const coreKey = foldText(key.replace(NEUTRAL_WORD_PATTERN, ''));
  return (
    matchesByName.get(foldText(name)) ??
    matchesByName.get(key) ??
    matchesByName.get(coreKey) ??
    matchesByName
      .get(foldText(coreKey.replace(IDENTIFIER_WORD_PATTERN, '')))
      ?.map(({ field, rank }) => ({ field, rank: rank + IDENTIFIER_RANK_PENALTY }))
  );
}

/** The fields that `header` can stand for, also in the forms "Start (hh:mm)", "Day / Jour" and "Teacher 1". */
export function matchHeader(header: string): HeaderMatch[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  const matches = matchName(header) ?? matchName(header.replace(/[([/].*/, ''));
  if (matches) return matches;
  if (isNamePartHeader(header)) return [NAME_PART_MATCH];
  return matchName(header.replace(/1$/, ''))?.filter(({ field }) => field === 'teacherName') ?? [];
}

export function isNamePartHeader(header: string): boolean {
  return NAME_PART_PATTERN.test(foldText(header));
}

export function isSectionHeader(header: string): boolean {
  return SECTION_NAMES.split(',').map(foldText).includes(foldText(header));
}

export function isDayOfWeekHeader(header: string): boolean {
  const nameCount = DAY_OF_WEEK_NAMES.split(',').length;
  return matchHeader(header).some(({ field, rank }) => field === 'weekday' && rank < nameCount);
}

export function isHeaderOf(field: ColumnField, header: string): boolean {
  return matchHeader(header).some((match) => match.field === field);
}

/** The part of a lesson, as opposed to its teacher or time, that `header` stands for. */
export function findLessonField(header: string): ColumnField | undefined {
  return matchHeader(header).find(({ field }) => ['subject', 'group', 'room'].includes(field))?.field;
}
