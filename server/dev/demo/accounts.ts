export const DEMO_PASSWORD = 'demo-password';

export const DEMO_ADMIN = {
  role: 'admin',
  email: 'admin@hillside.example',
  displayName: 'Grace Wanjiru',
} as const;

export const DEMO_PENDING_ADMIN = {
  role: 'admin_pending',
  email: 'deputy@hillside.example',
  displayName: 'Joseph Otieno',
} as const;

const TEACHERS = [
  { email: 'teacher@hillside.example', displayName: 'Amina Okafor', subject: 'Mathematics' },
  { email: 'daniel@hillside.example', displayName: 'Daniel Mensah', subject: 'Biology' },
  { email: 'priya@hillside.example', displayName: 'Priya Raman', subject: 'English' },
  { email: 'tomas@hillside.example', displayName: 'Tomás Ferreira', subject: 'History' },
  { email: 'linh@hillside.example', displayName: 'Nguyễn Thị Linh', subject: 'Chemistry' },
  { email: 'samuel@hillside.example', displayName: 'Samuel Kiprop', subject: 'Geography' },
  { email: 'fatima@hillside.example', displayName: 'Fatima Al-Hassan', subject: 'Physics' },
  { email: 'ola@hillside.example', displayName: 'Ọlá Adébáyọ̀', subject: 'Computer Studies' },
] as const;

export const DEMO_TEACHERS = TEACHERS.map((teacher) => ({ ...teacher, role: 'teacher' as const }));

export type DemoSubject = (typeof TEACHERS)[number]['subject'];

export const DEMO_ACCOUNTS = [DEMO_ADMIN, ...DEMO_TEACHERS, DEMO_PENDING_ADMIN];
