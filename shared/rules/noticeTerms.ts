import type { Operator } from "../schemas/accounts";
import type { NoticeFormat, NoticeTerms } from "../schemas/noticeFormat";

/** The format of an operator that has chosen none, and of a charge that was sent without `terms`. */
export const DEFAULT_NOTICE_FORMAT: NoticeFormat = {
  title: "PARKING CHARGE NOTICE",
  issuerLabel: "Creditor",
  zoneLabel: "Zone",
  issueTimeLabel: "Issued",
  violationLabel: "Violation",
  amountLabel: "Amount due",
  paymentInstructions: "",
  paymentDays: null,
  countsIssueDay: false,
  hasRegistrationFields: false,
};

type Issuer = Pick<Operator, "name" | "postalAddress" | "noticeWording">;

export function getDefaultTerms({ name, postalAddress, noticeWording }: Issuer): NoticeTerms {
  return {
    ...DEFAULT_NOTICE_FORMAT,
    operatorName: name,
    postalAddress,
    wording: noticeWording,
    portalUrl: null,
    homeRegion: null,
  };
}

/** Returns the terms of a charge that `operator` issues now. */
export function getCurrentTerms(operator: Operator): NoticeTerms {
  const { noticeFormat, portalUrl, defaultRegion } = operator;
  return { ...getDefaultTerms(operator), ...noticeFormat, portalUrl, homeRegion: defaultRegion };
}
