// Phones decode QR codes natively, so only the web twin has anything to prepare.
export {};
