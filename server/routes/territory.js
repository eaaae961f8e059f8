import { Router } from "express";

export const createTerritoryRouter = () => Router();
