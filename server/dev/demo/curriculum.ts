import type { DemoSubject } from './accounts';

export interface Topic {
  title: string;
  /** Completes "Learners can ...". */
  objective: string;
  /** Each fits on one line of the board. */
  notes: string[];
}

interface Curriculum {
  room: string;
  resources: [string, ...string[]];
  /** One topic for each group that the teacher has. */
  topics: Topic[];
}

function createTopic(title: string, objective: string, notes: string): Topic {
  return { title, objective, notes: notes.split(' | ') };
}

export const CURRICULA: Record<DemoSubject, Curriculum> = {
  Mathematics: {
    room: 'Room 4',
    resources: ['Graph paper', 'Rulers'],
    topics: [
      createTopic(
        'Adding fractions',
        'add fractions with unlike denominators',
        'Find the lowest common denominator | 1/3 + 1/4 = 4/12 + 3/12 = 7/12 | Try: 2/5 + 1/2 and 5/6 + 3/4',
      ),
      createTopic(
        'Linear equations',
        'solve an equation in two steps and check the answer',
        'Do the same to both sides | 3x + 5 = 20, so 3x = 15, so x = 5 | Check: 3 × 5 + 5 = 20',
      ),
      createTopic(
        'Pythagoras’ theorem',
        'find the missing side of a right-angled triangle',
        'a² + b² = c² | 6² + 8² = 100, so c = 10 cm | c is opposite the right angle',
      ),
    ],
  },
  Biology: {
    room: 'Lab 1',
    resources: ['Microscopes', 'Glass slides'],
    topics: [
      createTopic(
        'Plant and animal cells',
        'label a cell and say what each part does',
        'Both: nucleus, membrane, cytoplasm | Plants only: cell wall, chloroplasts | Draw an onion cell at ×100',
      ),
      createTopic(
        'Photosynthesis',
        'test a leaf for starch and explain the result',
        '6CO₂ + 6H₂O → C₆H₁₂O₆ + 6O₂ | Needs light and chlorophyll | Iodine turns starch blue-black',
      ),
      createTopic(
        'The heart',
        'trace the path of blood through the heart',
        'Two atria and two ventricles | The right side pumps to the lungs | Valves stop blood flowing back',
      ),
    ],
  },
  English: {
    room: 'Room 7',
    resources: ['Dictionaries', 'Class readers'],
    topics: [
      createTopic(
        'Similes and metaphors',
        'explain the effect of an image in a poem',
        'Simile: as quiet as falling dust | Metaphor: the road was a ribbon | Write three of each about rain',
      ),
      createTopic(
        'Persuasive writing',
        'support an opinion with evidence',
        'Point, evidence, explanation | Answer the other side’s argument | Should the school day start later?',
      ),
      createTopic(
        'Reported speech',
        'change direct speech into reported speech',
        '“I am tired,” said Musa. | Musa said that he was tired. | Change the tense and the pronoun',
      ),
    ],
  },
  History: {
    room: 'Room 2',
    resources: ['Projector', 'Source booklets'],
    topics: [
      createTopic(
        'The Mali Empire',
        'explain how trade made Mali powerful',
        'c. 1235: Sundiata wins at Kirina | 1324: Mansa Musa travels to Mecca | Gold went north, salt came south',
      ),
      createTopic(
        'Causes of the First World War',
        'rank the long-term causes of the war',
        'Militarism and alliances | Imperialism and nationalism | Trigger: Sarajevo, 28 June 1914',
      ),
      createTopic(
        'Using sources',
        'tell primary from secondary sources',
        'Primary: made at the time | Secondary: made later | Ask: who made it, when and why?',
      ),
    ],
  },
  Chemistry: {
    room: 'Lab 2',
    resources: ['Safety goggles', 'Beakers', 'Filter paper'],
    topics: [
      createTopic(
        'Acids and alkalis',
        'classify a solution by its pH',
        'Below 7 is acid, above 7 is alkali | acid + alkali → salt + water | Test: lemon juice, soap, rainwater',
      ),
      createTopic(
        'Balancing equations',
        'balance a symbol equation',
        'Count the atoms on each side | 2H₂ + O₂ → 2H₂O | Try: Mg + O₂ → MgO',
      ),
      createTopic(
        'Separating mixtures',
        'choose a method to separate a mixture',
        'Filtration: sand from water | Evaporation: salt from water | Chromatography: dyes in ink',
      ),
    ],
  },
  Geography: {
    room: 'Room 9',
    resources: ['Atlases', 'Wall map'],
    topics: [
      createTopic(
        'Plate boundaries',
        'describe three types of plate boundary',
        'Divergent: East African Rift | Convergent: the Andes | Transform: San Andreas Fault',
      ),
      createTopic(
        'The water cycle',
        'draw and label the water cycle',
        'Evaporation → condensation | Precipitation → run-off | The sun supplies the energy',
      ),
      createTopic(
        'Reading maps',
        'use grid references and scale',
        'Eastings first, then northings | 1:50 000 means 2 cm = 1 km | Close contours show a steep slope',
      ),
    ],
  },
  Physics: {
    room: 'Lab 3',
    resources: ['Stopwatches', 'Metre rules'],
    topics: [
      createTopic(
        'Work and power',
        'measure their power when climbing stairs',
        'work = force × distance | power = work ÷ time | 500 N × 3 m ÷ 5 s = 300 W',
      ),
      createTopic(
        'Speed',
        'calculate speed from their own measurements',
        'speed = distance ÷ time | 100 m ÷ 20 s = 5 m/s | Time three runs and take the mean',
      ),
      createTopic(
        'The pendulum',
        'plan a fair test of what changes the period',
        'Period: the time for one full swing | Time 10 swings, then divide by 10 | A longer string has a longer period',
      ),
    ],
  },
  'Computer Studies': {
    room: 'ICT room',
    resources: ['Extension leads', 'Laptops'],
    topics: [
      createTopic(
        'Binary numbers',
        'convert between binary and decimal',
        'Place values: 16, 8, 4, 2, 1 | 10110 = 16 + 4 + 2 = 22 | Write your age in binary',
      ),
      createTopic(
        'Spreadsheet formulas',
        'total and average a column',
        'A formula starts with = | =SUM(B2:B9) and =AVERAGE(B2:B9) | Make a budget for the class trip',
      ),
      createTopic(
        'Flowcharts',
        'draw a flowchart with a decision',
        'Oval: start or stop | Rectangle: a process | Diamond: a yes or no decision',
      ),
    ],
  },
};
