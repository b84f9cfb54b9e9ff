import type { components } from './schema';

type Schemas = components['schemas'];

/** Any schema of the OpenAPI document, by name. */
export type ApiSchema<Name extends keyof Schemas> = Schemas[Name];

export type Block = Schemas['Block'];
export type Booking = Schemas['Booking'];
export type BookingDetail = Schemas['BookingDetail'];
export type BookingStatus = Schemas['BookingStatus'];
export type Court = Schemas['Court'];
export type CreateBookingRequest = Schemas['CreateBookingRequest'];
export type CreateCustomerRequest = Schemas['CreateCustomerRequest'];
export type Customer = Schemas['Customer'];
export type ErrorCode = Schemas['ErrorCode'];
export type Facility = Schemas['Facility'];
export type FacilityConfig = Schemas['FacilityConfig'];
export type FieldError = Schemas['FieldError'];
export type Me = Schemas['Me'];
export type Notification = Schemas['Notification'];
export type NotificationSettings = Schemas['NotificationSettings'];
export type PaymentMethod = Schemas['PaymentMethod'];
export type PriceRule = Schemas['PriceRule'];
export type Problem = Schemas['Problem'];
export type Role = Schemas['Role'];
export type Schedule = Schemas['Schedule'];
export type SyncResponse = Schemas['SyncResponse'];
export type TokenPair = Schemas['TokenPair'];
