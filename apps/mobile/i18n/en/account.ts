export const account = {
  "signIn": {
    "tagline": "Every purchase, from request to paid.",
    "title": "Sign in to your company",
    "text": "Your company’s sign-in page opens in the browser, then brings you back here.",
    "yourCompany": "Your company",
    "expired": "Your session has ended. Sign in again.",
    "button": "Sign in",
    "noAccount": "No account yet? Ask your administrator.",
    "mismatch": "The sign-in could not be confirmed. Please try again."
  },
  "server": {
    "change": "Change",
    "title": "Connect to your company",
    "text": "Countersign runs on your company’s own server. Go on only with an address from your administrator.",
    "address": "Server address",
    "example": "purchasing.example.com",
    "connect": "Connect",
    "notFound": "No Countersign server answers at this address",
    "malformed": "Enter an address such as purchasing.example.com",
    "insecure": "The address must start with https://"
  },
  "profile": {
    "signOut": "Sign out",
    "department": "Department",
    "limit": "Approval limit",
    "activeSessions": "{{count}} active",
    "viewOnly": "View only",
    "unlimited": "Unlimited"
  },
  "sessions": {
    "platforms": {
      "ios": "iOS",
      "android": "Android",
      "web": "Web"
    },
    "title": "Sessions",
    "intro": "You are signed in on these devices. Revoke any you do not recognise.",
    "thisDevice": "This device",
    "current": "Current",
    "revokeCurrent": "Revoke and sign out",
    "others": "Other devices",
    "revoke": "Revoke",
    "revokeNamed": "Revoke {{name}}",
    "effect": "Revoked devices sign out on their next use.",
    "noOthers": "You are not signed in anywhere else.",
    "revokeOthers": "Revoke all other sessions",
    "activeNow": "active now",
    "activeAgo": "active {{age}}",
    "confirmOthers": "Revoke all other sessions?",
    "confirmOne": "Revoke {{name}}?",
    "ownEffect": "You will be signed out here at once.",
    "unnamedPhone": "Phone",
    "unnamedBrowser": "Browser",
    "browserOn": "{{browser}} on {{system}}"
  },
  "theme": {
    "modes": {
      "light": "Light",
      "dark": "Dark",
      "system": "Follow system"
    },
    "accents": {
      "purple": "Purple",
      "blue": "Blue",
      "teal": "Teal",
      "green": "Green",
      "orange": "Orange",
      "rose": "Rose"
    },
    "sizes": {
      "normal": "Normal",
      "large": "Large"
    },
    "title": "Theme",
    "atOnce": "Changes apply at once",
    "mode": "Mode",
    "accent": "Accent colour",
    "textSize": "Text size",
    "preview": "Preview"
  },
  "company": {
    "lists": {
      "people": "People",
      "suppliers": "Suppliers"
    },
    "title": "Company",
    "readOnly": "View only. Administrators edit these in the console.",
    "noSuppliers": "No suppliers yet",
    "search": "Name",
    "show": "Show"
  },
  "notifications": {
    "today": "Today",
    "earlier": "Earlier",
    "markAll": "Mark all read",
    "unreadCount": "{{count}} unread",
    "empty": "No notifications yet",
    "emptyText": "You will hear here when a request needs you, or one of yours moves on.",
    "unread": "Unread"
  }
} as const;
