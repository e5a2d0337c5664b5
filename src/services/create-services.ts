import { createBackupService, type BackupService } from './backup-service';
import type { ChangeNotifier } from './change-notifier';
import { createDeletionService, type DeletionService } from './deletion-service';
import { createHealthSyncService, type HealthSyncService } from './health/health-sync-service';
import { createIntakeService, type IntakeService } from './intake-service';
import { createLaunchFlagService, type LaunchFlagService } from './launch-flag-service';
import type { Device } from './ports/device';
import type { FileAccess } from './ports/file-access';
import type { HealthStore } from './ports/health-store';
import type { NotificationScheduler } from './ports/notification-scheduler';
import { createProfileService, type ProfileService } from './profile-service';
import { createReminderService, type ReminderService } from './reminders/reminder-service';
import { createServiceContext, type CoreDependencies } from './service-context';
import { createSupplementService, type SupplementService } from './supplement-service';

export interface ServiceDependencies extends CoreDependencies {
  healthStore: HealthStore;
  scheduler: NotificationScheduler;
  files: FileAccess;
}

export interface Services {
  device: Device;
  files: FileAccess;
  changes: ChangeNotifier;
  launchFlags: LaunchFlagService;
  profile: ProfileService;
  intake: IntakeService;
  supplements: SupplementService;
  health: HealthSyncService;
  reminders: ReminderService;
  backup: BackupService;
  deletion: DeletionService;
}

/** Creates the one set of services that the screens and the headless task share. */
export function createServices({
  healthStore,
  scheduler,
  files,
  ...coreDependencies
}: ServiceDependencies): Services {
  const context = createServiceContext(coreDependencies);
  const launchFlags = createLaunchFlagService(context);
  const intake = createIntakeService(context);
  const health = createHealthSyncService(context, healthStore);
  const reminders = createReminderService(context, intake, scheduler);
  return {
    device: context.device,
    files,
    changes: context.changes,
    launchFlags,
    profile: createProfileService(context),
    intake,
    supplements: createSupplementService(context),
    health,
    reminders,
    backup: createBackupService(context, { files, health, reminders }),
    deletion: createDeletionService(context, { files, health, reminders }, launchFlags),
  };
}
