import type { Image, OwnPartner, PartnerBody, PartnerType } from "@/api/generated/model";

export interface PartnerFormValues {
  name: string;
  type: PartnerType;
  city: string;
  addressText: string;
  cover: Image | null;
  contactRole: string;
  website: string;
  companyNumber: string;
}

/** Return the form's initial values. A name that awaits review is kept, so saving does not cancel it. */
export function getPartnerFormValues(partner: OwnPartner | null): PartnerFormValues {
  return {
    name:
      (partner?.pendingChange?.rejectReason === null ? partner.pendingChange : partner)?.name ?? "",
    type: partner?.type ?? "venue",
    city: partner?.city.slug ?? "",
    addressText: partner?.addressText ?? "",
    cover: partner?.cover ?? null,
    contactRole: partner?.contactRole ?? "",
    website: partner?.website ?? "",
    companyNumber: partner?.companyNumber ?? "",
  };
}

export function toPartnerBody(values: PartnerFormValues): PartnerBody {
  return {
    name: values.name,
    type: values.type,
    addressText: values.addressText,
    cover: values.cover?.id ?? null,
    contactRole: values.contactRole,
    website: values.website.trim() || null,
    companyNumber: values.companyNumber.trim() || null,
  };
}
