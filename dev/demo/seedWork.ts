import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { templatesApi } from '@crewdocket/domain/api/templates';
import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { partition, range } from 'es-toolkit';

import { ACTIVITIES, APPOINTMENTS, PROJECT_NAMES, TEMPLATE_FIELDS } from './content';
import type { DemoCompany } from './demoCompany';
import { drawSignature } from './drawings';
import { addProgressSteps, type DemoReport } from './progress';
import type { HourRange, Slot } from './roster';
import { getClientFields } from './seedClients';

type AppointmentContent = (typeof APPOINTMENTS)[number];

/** A week back and a week ahead. */
const DAY_OFFSETS = range(-5, 6);
/** People take these in turn. Each gap leaves 45 minutes for an overrun and the travel. */
const MORNINGS: HourRange[][] = [
  [
    [8, 9.5],
    [10.5, 12.5],
  ],
  [[8.5, 12.5]],
  [
    [8, 10.75],
    [11.5, 12.75],
  ],
];
const AFTERNOON: HourRange = [14, 16.5];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items.at(index % items.length) as Item;
}

function isInstallation({ project }: AppointmentContent): boolean {
  return project === 'Heat pump conversions';
}

function listDaySlots({ employees, roster }: DemoCompany, dayOffset: number): Slot[] {
  const { luca, sara, omar, ivy, tom } = employees;
  const morningSlots = Object.values(employees).flatMap((employee, index) =>
    getCyclicItem(MORNINGS, index + dayOffset).map((hours) =>
      roster.buildSlot([employee], dayOffset, hours),
    ),
  );
  const afternoonSlots = [[luca], [sara], [omar], [ivy, tom]].map((crew) =>
    roster.buildSlot(crew, dayOffset, AFTERNOON),
  );
  return [...morningSlots, ...afternoonSlots].filter((slot) => roster.isSlotFree(slot));
}

function buildReport(
  template: ReportTemplate,
  content: AppointmentContent,
  variant: number,
): DemoReport {
  const pressureBar = 1 + (variant % 3) / 4;
  const values = {
    work_done: content.workDone,
    pressure: pressureBar,
    solved: true,
    appliance: isInstallation(content) ? 'Heat pump' : 'Gas boiler',
    signature: drawSignature(variant),
  };
  return { templateId: template.id, templateVersion: template.version, values, pressureBar };
}

export async function seedRegularAppointments(company: DemoCompany): Promise<void> {
  const { manager } = company;
  const template = await manager.request(templatesApi.create, {
    body: { fields: TEMPLATE_FIELDS },
  });
  const projectIds = new Map<string, string>();
  for (const name of PROJECT_NAMES) {
    const project = await manager.request(projectsApi.create, { body: { name } });
    projectIds.set(name, project.id);
  }
  const { items } = await manager.request(clientsApi.list, { query: {} });
  // These two have the service reports, which other appointments would push out of Earlier visits.
  const excludedIds = [company.clients.hotel.id, company.clients.dentist.id];
  const clients = items.filter(({ id, address }) => address !== '' && !excludedIds.includes(id));
  const [crewContents, soloContents] = partition(APPOINTMENTS, isInstallation);

  const slots = DAY_OFFSETS.flatMap((dayOffset) => listDaySlots(company, dayOffset));
  for (const [index, slot] of slots.entries()) {
    const content = getCyclicItem(slot.assigneeIds.length > 1 ? crewContents : soloContents, index);
    const appointment = await manager.request(appointmentsApi.create, {
      body: {
        ...slot,
        ...getClientFields(getCyclicItem(clients, index)),
        title: content.title,
        notes: content.notes,
        projectId: projectIds.get(content.project),
      },
    });
    const report = buildReport(template, content, index);
    addProgressSteps(company, appointment, { report, variant: index });
  }
}

export async function seedActivities({ manager, employees, timeline }: DemoCompany): Promise<void> {
  for (const [index, { title, priority, dayOffset }] of ACTIVITIES.entries()) {
    const dueAt = timeline.getInstant(dayOffset, 17).toISOString();
    const assigneeIds = [getCyclicItem(Object.values(employees), index).user.id];
    await manager.request(activitiesApi.create, { body: { title, priority, dueAt, assigneeIds } });
  }
}
