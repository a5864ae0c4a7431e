import type { Topic } from './curriculum';

export interface PlanContent {
  title: string;
  subtitle: string;
  sections: { heading: string; text: string }[];
  /** The first row is the header. Each row is stage, minutes and activity. */
  tableRows: [string, string, string][];
}

export interface PlanDetails {
  topic: Topic;
  subtitle: string;
  resources: string[];
  /** False leaves out the objectives, which the administrator then asks for. */
  hasObjectives: boolean;
}

export function createPlanContent({ topic, subtitle, resources, hasObjectives }: PlanDetails): PlanContent {
  const objectives = { heading: 'Objectives', text: `By Friday, learners can ${topic.objective}.` };
  return {
    title: topic.title,
    subtitle,
    sections: [
      ...(hasObjectives ? [objectives] : []),
      { heading: 'Board notes', text: topic.notes.join('\n') },
      { heading: 'Materials', text: resources.join(', ') },
    ],
    tableRows: [
      ['Stage', 'Minutes', 'Activity'],
      ['Starter', '5', 'Five recall questions on the last lesson.'],
      ['Teach', '15', 'Build up the board notes with the class.'],
      ['Practice', '20', `In pairs, ${topic.objective}.`],
      ['Review', '10', 'Exit question, then set the homework.'],
    ],
  };
}
