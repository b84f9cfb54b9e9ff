mod conflicts;
mod creation;
mod edits;
mod idempotency;
mod isolation;
mod pricing;
mod statuses;
mod tasks;
