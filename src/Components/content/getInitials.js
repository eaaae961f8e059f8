export const getInitials = name =>
    name
        .trim()
        .split(/\s+/)
        .slice(0, 2)
        .map(word => Array.from(word)[0])
        .join("")
        .toUpperCase();
