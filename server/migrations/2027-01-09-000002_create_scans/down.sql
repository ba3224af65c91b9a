DROP TABLE identifications, scans;
