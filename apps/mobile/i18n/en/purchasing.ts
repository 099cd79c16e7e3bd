export const purchasing = {
  "offer": {
    "validUntilDay": "valid until {{day}}",
    "save": "Save offer",
    "leadTime": "Lead time",
    "dayUnit": "days",
    "notes": "Notes",
    "quotation": "Quotation file",
    "attach": "Attach the quotation",
    "noRate": "There is no company rate for {{currency}} yet. Ask an administrator to enter one.",
    "extendText": "Enter the date that {{supplier}} has confirmed.",
    "saveDate": "Save date",
    "validUntil": "Valid until",
    "notYet": "A buyer collects offers after pre-approval.",
    "days_one": "{{count}} day",
    "days_other": "{{count}} days",
    "supplier": "Supplier",
    "supplierName": "Supplier’s name",
    "noSupplier": "No supplier found",
    "noSupplierText": "An administrator can add one in the console.",
    "unrated": "Not rated yet",
    "rated_one": "Scores {{score}} from {{count}} evaluation",
    "rated_other": "Scores {{score}} from {{count}} evaluations",
    "rate": "1 {{base}} = {{rate}} {{currency}}, company rate of {{day}}"
  },
  "comparison": {
    "title": "Compare offers",
    "empty": "No offers yet",
    "pickOne": "Pick an offer in the table",
    "reason": "Reason for this choice",
    "reasonNeeded": "Required, as this offer is not marked as the cheapest.",
    "netOfTax": "Offers are compared without their recoverable tax.",
    "missingRates": "No offer is marked as the cheapest, because there is no company rate for {{currencies}}.",
    "smallPrint": "Notes and quotations",
    "taxBack": "{{amount}} tax back",
    "more": "{{amount}} more",
    "inTime": "In time",
    "misses": "Misses {{day}}",
    "score": "Supplier score",
    "evaluations_one": "{{count}} evaluation",
    "evaluations_other": "{{count}} evaluations"
  },
  "delivery": {
    "effect": {
      "partial": "A partial delivery keeps the request in this stage.",
      "complete": "A complete delivery moves the request on to Finance."
    },
    "notYet": "The requester or a buyer records what arrives after final approval.",
    "nothing": "Nothing arrived",
    "save": "Save delivery",
    "date": "Delivered on",
    "noteNumber": "Delivery-note number",
    "receivedNow": "Received now",
    "fillAll": "Fill in all",
    "photo": "Photo or file",
    "commentHint": "Required if more arrived than was ordered, or the rest will not come.",
    "inFull": "Received in full",
    "fullLines_one": "{{full, number}} of {{count}} line",
    "fullLines_other": "{{full, number}} of {{count}} lines",
    "status": "Status",
    "soFar": "{{ordered}} ordered · {{received}} so far",
    "fewer": "One fewer: {{item}}",
    "quantity": "Received: {{item}}",
    "oneMore": "One more: {{item}}",
    "toCome": "{{quantity}} still to come",
    "surplus": "{{quantity}} more than ordered",
    "allHere": "All here"
  },
  "finance": {
    "notYet": "Invoices and payments can be recorded after final approval.",
    "invoiced": "Invoiced",
    "paidSoFar": "Paid so far",
    "open": "Invoices and payments",
    "dueToday": "Due today",
    "dueIn_one": "Due tomorrow",
    "dueIn_other": "Due in {{count}} days",
    "overdue_one": "{{count}} day overdue",
    "overdue_other": "{{count}} days overdue",
    "paidOf": "{{paid}} of {{invoiced}} paid",
    "ordered": "Ordered",
    "lines_one": "{{count}} line",
    "lines_other": "{{count}} lines",
    "received": "Received",
    "inFull": "In full",
    "short": "{{amount}} short",
    "documents_one": "{{count}} document",
    "documents_other": "{{count}} documents",
    "over": "{{amount}} over",
    "invoices": "Invoices",
    "noInvoices": "No invoice has been recorded yet.",
    "payments": "Payments",
    "noPayments": "Nothing has been paid yet.",
    "held": "Payments are held.",
    "heldText": "The invoices are above what was approved, so a final approver must accept the overrun.",
    "refundDue": "Refund due",
    "outstanding": "Outstanding balance"
  },
  "invoice": {
    "kinds": {
      "invoice": {
        "name": "Invoice",
        "title": "Record invoice",
        "number": "Invoice number",
        "amount": "Invoice amount",
        "date": "Due date",
        "save": "Save invoice"
      },
      "credit": {
        "name": "Credit note",
        "title": "Record credit note",
        "number": "Credit note number",
        "amount": "Credited amount",
        "date": "Date",
        "save": "Save credit note"
      }
    },
    "shared": "One invoice, several orders",
    "approved": "{{amount}} approved",
    "kind": "Kind of document",
    "creditHint": "It is taken off the invoiced total.",
    "file": "File",
    "open": "{{amount}} to pay"
  },
  "payment": {
    "kinds": {
      "payment": {
        "title": "Record payment",
        "date": "Paid on",
        "save": "Save payment",
        "confirm": "Confirm payment"
      },
      "refund": {
        "title": "Record refund",
        "date": "Received on",
        "save": "Save refund",
        "confirm": "Confirm refund"
      }
    },
    "refund": "Refund",
    "settleTitle": "Settle the balance?",
    "settleMoves": "Nothing will be outstanding, and the request moves on to Evaluation.",
    "settleStays": "Nothing will be outstanding after this.",
    "reference": "Reference"
  },
  "evaluation": {
    "criteria": {
      "quality": "Quality",
      "timeliness": "Delivery time",
      "price": "Price",
      "communication": "Communication"
    },
    "scores": {
      "1": "Bad",
      "2": "Poor",
      "3": "Fair",
      "4": "Good",
      "5": "Excellent"
    },
    "title": "Rate the supplier",
    "notYet": "A buyer rates the supplier once the purchase is paid.",
    "outOfFive": "{{score}} out of 5",
    "save": "Save and close request",
    "average": "Average",
    "averageNote": "Of your four scores",
    "parts_one": "One delivery",
    "parts_other": "Arrived in {{count}} parts",
    "late_one": "{{count}} day after it was needed",
    "late_other": "{{count}} days after it was needed",
    "short": "Delivered short",
    "over": "Invoice {{amount}} over",
    "unscored": "Not scored",
    "stars_one": "{{count}} star",
    "stars_other": "{{count}} stars"
  }
} as const;
